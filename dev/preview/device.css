/* Simulates an iPhone's safe area, status bar and splash screen. */

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --status-font-size: 16px;
}

@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --status-font-size: 12px;
  }
}

/* SafeAreaProvider reads the insets from the padding of this hidden element. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar inverts its background, so it is legible in both themes. */
body::before,
body::after {
  position: fixed;
  top: 0;
  z-index: 10000;
  color: #ffffff;
  font-size: var(--status-font-size);
  line-height: var(--inset-top);
  mix-blend-mode: difference;
  pointer-events: none;
}

body::before {
  content: '9:41';
  left: 40px;
  font-family: Figtree-SemiBold;
}

/* The signal, Wi-Fi and battery glyphs. */
body::after {
  content: '\F08BE\F05A9\F0079';
  right: 28px;
  font-family: MaterialDesignIcons;
  letter-spacing: 4px;
}

#splash {
  position: fixed;
  inset: 0;
  z-index: -1;
  background: #1767c6;
}
