.entrance {
  display: grid;
  min-height: 100dvh;
  padding: 16px;
  gap: 16px;
  background: radial-gradient(60% 50% at 50% 0, var(--accentOutline), transparent);
  place-content: center;
  grid-template-columns: min(400px, 100%);
}
.desk {
  display: grid;
  grid-template-columns: 250px minmax(0, 1fr);
  min-height: 100dvh;
}
.desk > main {
  outline: none;
}
.page {
  padding: 22px;
}
.skip {
  position: fixed;
  z-index: 2;
  inset-block-start: 8px;
  inset-inline-start: 8px;
}
.skip:not(:focus-within) {
  translate: 0 -200%;
}
.warnings {
  top: 0;
  z-index: 1;
  background: var(--page);
}
.warnings > .banner {
  padding: 8px 22px;
  border-bottom: 1px solid currentcolor;
  border-radius: 0;
  font-weight: 600;
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
  background: var(--card);
}
.brand {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-inline-start: 12px;
}
.brand strong {
  font-size: 17px;
}
.sidebar > nav {
  flex: 1 0 auto;
}
.sidebar > nav > a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--body);
  text-decoration: none;
}
.sidebar > nav > a > span:first-of-type {
  flex: 1;
}
.sidebar > nav > a:hover {
  background: var(--raised);
}
.sidebar > nav > a[aria-current='page'] {
  background: color-mix(in srgb, currentcolor 12%, transparent);
  color: var(--accent);
  font-weight: 600;
}
.sidebar hr {
  margin: 4px 12px;
  border: 0;
  border-top: 1px solid var(--outline);
}
.sidebar > .stack {
  gap: 8px;
}

@media (width >= 800px) {
  .sidebar {
    position: sticky;
    top: 0;
    height: 100dvh;
    overflow: auto;
    border-inline-end: 1px solid var(--outline);
  }
  .brand > .button {
    display: none;
  }
  /* On a phone they would cover too much of the page. */
  .warnings {
    position: sticky;
  }
  html:has(.warnings > *) {
    scroll-padding-top: 130px;
  }
}

@media (width < 800px) {
  .desk {
    display: block;
  }
  .page {
    padding: 16px;
  }
  .warnings > .banner {
    padding-inline: 16px;
  }
  .sidebar {
    padding: 8px 4px;
    padding-inline-end: 16px;
    border-bottom: 1px solid var(--outline);
  }
  .sidebar > .stack {
    padding-inline-start: 12px;
  }
  .sidebar[data-unfolded='false'] > :not(.brand) {
    display: none;
  }
}
