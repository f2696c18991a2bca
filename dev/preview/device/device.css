/* The insets of a phone with a notch, a phone with a home button, and a tablet. */
:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --status-bar-padding: 4px 26px 0 44px;
  --status-bar-font-size: 16px;
}
@media (height < 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --status-bar-padding: 0 8px;
    --status-bar-font-size: 13px;
  }
}
@media (width >= 600px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 20px;
    --status-bar-padding: 4px 24px 0;
    --status-bar-font-size: 13px;
  }
}

/*
 * A page cannot set env(safe-area-inset-*). react-native-safe-area-context reads those values
 * from the padding of this hidden element.
 */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--background);
}

#root {
  display: flex;
  user-select: none;
}

#splash-screen {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--background);
}

#status-bar,
#home-indicator {
  position: fixed;
  z-index: 10000;
  color: var(--text-primary);
  pointer-events: none;
}

#status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  height: var(--inset-top);
  padding: var(--status-bar-padding);
  font: var(--status-bar-font-size) Nunito-ExtraBold;
  text-size-adjust: 100%;

  /* Generated content, so that a test that looks for a time finds only the app's. */
  &::before {
    content: attr(data-time);
  }

  &[data-offline] .signal-icons {
    opacity: 0.2;
  }
}

#home-indicator {
  bottom: 8px;
  left: 50%;
  width: clamp(134px, 26vw, 300px);
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentColor;
  translate: -50%;
}
