@font-face {
  font-family: Nunito-SemiBold;
  src: url('../../assets/fonts/Nunito-SemiBold.ttf');
}
@font-face {
  font-family: Nunito-Bold;
  src: url('../../assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../../assets/fonts/Nunito-ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
  --background: light-dark(#f8f4ec, #1b1f1d);
  --surface: light-dark(#ffffff, #272c29);
  --border: light-dark(#e8e1d4, #39403c);
  --text-primary: light-dark(#2b2f2c, #f1eee7);
  --text-secondary: light-dark(#625f57, #b5b2a8);
  --accent: light-dark(#35695a, #93cbb5);
  --on-accent: light-dark(#ffffff, #14261f);
  --accent-container: light-dark(#e1eee7, #2c4038);
}
