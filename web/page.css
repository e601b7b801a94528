@font-face {
  font-family: Nunito-Bold;
  src: url('../src/assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../src/assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: Nunito-Black;
  src: url('../src/assets/fonts/Nunito-Black.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
}
#root {
  display: flex;
}
button {
  touch-action: manipulation;
  user-select: none;
}
