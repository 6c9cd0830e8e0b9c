@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

/* The background is the launch screen. */
#root {
  display: flex;
  background: #111827 url('./icon.svg') center / 72px no-repeat;
  user-select: none;
}

input,
textarea {
  text-size-adjust: calc(var(--font-scale) * 100%);
  /* A phone draws no focus ring around a text input. */
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* On a phone a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone does not adjust a scroll offset when the content above it changes its height. */
* {
  overflow-anchor: none;
}
