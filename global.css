@tailwind base;
@tailwind utilities;

@layer base {
  html {
    color-scheme: dark;
    background-color: theme('colors.night');
  }
}
