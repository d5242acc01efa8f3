/* The colors repeat the theme's `page` and `primary`, because they apply before any script runs. */
:root {
  --page-color: #fafbfc;
  --focus-color: #5558f0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page-color: #11141c;
    --focus-color: #9fa3ff;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--page-color);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

:where(:focus-visible) {
  outline: 2px solid var(--focus-color);
  outline-offset: -2px;
}

/* Scrolls a focused control clear of the floating button (the theme's `floatingButtonClearance`). */
@media (max-width: 899px) {
  main :focus {
    scroll-margin-bottom: 96px;
  }
}
