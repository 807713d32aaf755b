@tailwind base;
@tailwind components;
@tailwind utilities;

/* Focused by script for screen readers, never by the Tab key. */
[tabindex="-1"]:focus {
  outline: none;
}
