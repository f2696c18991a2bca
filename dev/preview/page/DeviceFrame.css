.device-container {
  position: relative;
}

.device-frame {
  --casing: light-dark(#59615c, #6b746e);
  position: absolute;
  top: 50%;
  left: 50%;
  background: #0d0f0e;
  box-shadow:
    inset 0 0 0 3px var(--casing),
    0 4px 10px rgb(30 26 16 / 14%),
    0 32px 60px -16px rgb(30 26 16 / 38%);

  iframe {
    display: block;
    border: 0;
    background: var(--background);
  }

  /* ::before is the camera, and ::after is the power button. */
  &::before,
  &::after {
    position: absolute;
    content: '';
  }
  &::after {
    border-radius: 2px;
    background: var(--casing);
  }

  &.phone {
    border-radius: 60px;
    iframe {
      border-radius: 47px;
    }
    &::before {
      top: 23px;
      left: calc(50% - 54px);
      width: 108px;
      height: 30px;
      border-radius: 15px;
      background: #0d0f0e;
    }
    &::after {
      top: 220px;
      right: -3px;
      width: 4px;
      height: 96px;
    }
  }

  &.tablet {
    border-radius: 54px;
    iframe {
      border-radius: 24px;
    }
    &::before {
      top: 12px;
      left: calc(50% - 5px);
      width: 10px;
      height: 10px;
      border-radius: 50%;
      background: #2b3330;
    }
    &::after {
      top: 70px;
      left: -4px;
      width: 5px;
      height: 72px;
    }
  }
}
