@import './controls.css';

body {
  margin: 0;
  background: light-dark(#ebe6da, #121514);
  color: var(--text-primary);
  font:
    15px/1.35 Nunito-SemiBold,
    sans-serif;
}
h1,
h2,
h3,
p {
  margin: 0;
}
h1 {
  font: 24px/1.2 Nunito-ExtraBold;
}
h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 16px Nunito-ExtraBold;
  svg {
    color: var(--accent);
  }
  time {
    margin-left: auto;
    color: var(--text-secondary);
    font: 14px Nunito-SemiBold;
  }
}
h3 {
  font: 15px Nunito-Bold;
}
p {
  color: var(--text-secondary);
}

.page {
  display: grid;
  grid-template: 'header panel' auto 'devices panel' minmax(0, 1fr) / minmax(0, 1fr) 340px;
  height: 100dvh;
  overflow: clip;

  > header {
    display: flex;
    flex-wrap: wrap;
    grid-area: header;
    align-items: center;
    gap: 12px;
    padding: 20px 28px 0;
    .titles {
      flex: 1 1 240px;
    }
    .button:not(.primary) {
      background: var(--surface);
    }
  }
  > main {
    display: grid;
    grid-area: devices;
    grid-template-columns: 1fr 2.1fr;
    gap: 28px;
    padding: 20px 28px 32px;
  }
  > aside {
    display: grid;
    grid-area: panel;
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
    gap: 12px;
    padding: 20px 20px 20px 0;
    overflow-y: auto;
  }
}

@media (width < 1100px) {
  .page {
    grid-template: 'header' auto 'devices' 72vw 'panel' auto / minmax(0, 1fr);
    height: auto;
    > aside {
      grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
      padding: 0 28px 28px;
    }
  }
}

@media (width < 700px) {
  .page {
    grid-template-rows: auto;
    > main {
      grid-template: 80dvh 66vw / 1fr;
    }
  }
}
