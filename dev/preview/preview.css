/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* A phone draws no scrollbar gutter and no focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Tailwind's base styles give an empty input a grey `color`, whose contrast of 2.5 axe measures. */
input:placeholder-shown,
textarea:placeholder-shown {
  color: var(--placeholderTextColor) !important;
}
