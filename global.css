@tailwind base;
@tailwind components;
@tailwind utilities;

/* Focused by script for screen readers, never by the Tab key. */
[tabindex="-1"]:focus {
  outline: none;
}

/* The share card's renderer finds text baselines with an inline image, which Tailwind's reset makes a block. */
body > div > img {
  display: inline;
}
