@font-face {
  font-family: Figtree-Regular;
  src: url('../../src/assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../src/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../src/assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../../src/assets/fonts/Fraunces-SemiBold.ttf');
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
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither scrollbar tracks nor a focus ring on text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * A desktop browser has no safe area. SafeAreaProvider reads the insets from the
 * padding of this hidden element, which is given an iPhone's values.
 */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

@media (max-height: 700px) {
  body > [style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}
