/* Without Tailwind's base layer: React Native Web has its own reset, and the layer's variables slow style recalculation. */
@tailwind utilities;

/* Focused by script for screen readers, never by the Tab key. */
[tabindex='-1']:focus {
  outline: none;
}

/* The web form of FeedbackPressable's animation. */
.press-spring {
  transition: transform 200ms cubic-bezier(0.3, 1.5, 0.6, 1);
}

.press-spring:active {
  transform: scale(0.97);
  transition: none;
}
