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

html {
  background: #0b0b0d;
  display: grid;
  height: 100%;
  overflow: hidden;
  place-items: center;
}

/* The transform makes the body the containing block of modals, so that they stay inside the phone frame. */
body {
  height: min(100dvh, 932px);
  margin: 0;
  overflow: hidden;
  transform: translateZ(0);
  width: 100vw;
}

@media (min-width: 480px) {
  body {
    border-radius: 24px;
    height: min(100dvh - 32px, 844px);
    width: 390px;
  }
}

#root {
  display: flex;
  height: 100%;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A native switch keeps its thumbColor when it is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #ffffff !important;
}
