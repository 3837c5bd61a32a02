/* Radix wraps a sheet in an element that would otherwise have no size. */
[role='dialog'] {
  position: fixed;
  inset: 0;
}

/* A closed drawer is only moved off screen, where the Tab key would still reach it. */
nav[aria-hidden='true'] {
  visibility: hidden;
  transition: visibility 0s 300ms;
}
