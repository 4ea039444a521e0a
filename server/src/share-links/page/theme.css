@font-face {
  font-family: Mitr;
  font-weight: 500;
  font-display: swap;
  src: url(mitr-latin-500-normal.woff2);
}

@font-face {
  font-family: Mitr;
  font-weight: 500;
  font-display: swap;
  src: url(mitr-thai-500-normal.woff2);
  unicode-range: U+0E01-0E5B;
}

@font-face {
  font-family: "Noto Sans Thai Looped";
  font-display: swap;
  src: url(noto-sans-thai-looped-latin-400-normal.woff2);
}

@font-face {
  font-family: "Noto Sans Thai Looped";
  font-display: swap;
  src: url(noto-sans-thai-looped-thai-400-normal.woff2);
  unicode-range: U+0E01-0E5B;
}

:root {
  color-scheme: light dark;
  --heading-font: Mitr, sans-serif;
  --body-font: "Noto Sans Thai Looped", sans-serif;
  --background: #fafafa;
  --surface: #ffffff;
  --field: #f3f4f6;
  --border: #e5e7eb;
  --text: #111111;
  --muted: #5f6672;
  --primary: #ce3818;
  --on-primary: #ffffff;
  --tint: #fff1ef;
  --success: #15733a;
  --success-background: #dcfce7;
  --rooster: #0369a1;
  --rooster-background: #e0f2fe;
  --hen: #be123c;
  --hen-background: #ffe4e6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141110;
    --surface: #211c1b;
    --field: #2d2725;
    --border: #3a3331;
    --text: #f7f3f1;
    --muted: #b0a6a2;
    --primary: #ff8a6e;
    --on-primary: #2a0d05;
    --tint: #3a211b;
    --success: #6ee7a0;
    --success-background: #143122;
    --rooster: #7dd3fc;
    --rooster-background: #12303f;
    --hen: #fda4af;
    --hen-background: #421c24;
  }
}
