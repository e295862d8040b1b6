@import './device.css';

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
  overflow: clip;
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

/* The status bar belongs to the document inside the frame. */
body:has(.desktop-page)::before,
body:has(.desktop-page)::after {
  content: none;
}

.desktop-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 24px;
  background: #d9dfe7;
}

.desktop-page iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border: 10px solid #16212e;
  border-radius: 48px;
}

.desktop-page aside {
  display: flex;
  width: 510px;
  max-height: 100%;
  border-radius: 16px;
  background: #ffffff;
}
