.pager {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow-y: hidden;
  overscroll-behavior-x: contain;
  scroll-snap-type: x mandatory;
}
.pager-page {
  display: grid;
  flex: 0 0 100%;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  min-width: 0;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}
