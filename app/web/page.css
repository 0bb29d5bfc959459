@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../src/assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0d2647;
}

body,
#root {
  display: flex;
}

#root {
  flex: 1;
  min-width: 0;
}

/* This blue has a contrast of 3:1 on white and on navy. An input's border shows its own focus. */
button:focus-visible,
[role]:focus-visible {
  outline: 3px solid #3b82f6;
  outline-offset: -2px;
}

/*
 * The stack navigator hides a covered screen with `display: none`. A list there would measure its
 * rows as zero pixels, render and fetch all of them, and lose its scroll position.
 * `content-visibility` is faster, but with it Chromium leaves a screen blank whose elements change
 * in the update that uncovers it.
 */
main [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The tab navigator leaves an inactive tab under the active one, painted and focusable. */
main [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
