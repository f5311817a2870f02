@tailwind base;
@tailwind components;
@tailwind utilities;

:root {
  color-scheme: light dark;
  --page: #f5f5f7;
  --card: #ffffff;
  --ink: #1d1d1f;
  --muted: #636368;
  --accent: #0071e3;
  --link: #0062c4;
  --tint: #e8f2fe;
  --border: #d2d2d7;
  --hairline: #e5e5ea;
  --success: #1b7a34;
  --warning: #9a5700;
  --error: #c9241a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0b0d;
    --card: #151518;
    --ink: #f5f5f7;
    --muted: #c7c7cc;
    --link: #4da3ff;
    --tint: #10243a;
    --border: #3a3a3c;
    --hairline: #2c2c2e;
    --success: #34c759;
    --warning: #ff9500;
    --error: #ff6961;
  }
}

body {
  @apply bg-page text-sm tabular-nums text-ink antialiased [overflow-wrap:anywhere];
}
