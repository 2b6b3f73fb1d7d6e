@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('../../src/assets/fonts/Fraunces-SemiBold.ttf');
}

@font-face {
  font-family: 'IBMPlexMono-SemiBold';
  src: url('../../src/assets/fonts/IBMPlexMono-SemiBold.ttf');
}

@font-face {
  font-family: 'MaterialIcons-Regular';
  src: url('../../node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: #263238;
}

#root {
  display: flex;
  margin: 0 auto;
  max-width: 430px;
  overflow: hidden;
}

/* react-native-web appends each Modal to the body; this confines it to the app's column. */
body > div:not(#root) > div {
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}
