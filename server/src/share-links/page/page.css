* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: var(--background);
}

body {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  min-height: 100dvh;
  margin: 0 auto;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--border);
  color: var(--text);
  font: 1rem/1.625 var(--body-font);
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1 {
  font: 500 1.75rem/1.5 var(--heading-font);
}

strong,
dd,
.like-count,
.button {
  font: 500 1.0625rem/1.6 var(--heading-font);
}

small {
  display: block;
  font-size: 0.875rem;
}

small,
.muted {
  color: var(--muted);
}

svg {
  fill: var(--primary);
}

.gallery {
  display: flex;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  background: var(--field);
}

.gallery figure {
  position: relative;
  flex: 0 0 100%;
  aspect-ratio: 4 / 5;
  scroll-snap-align: start;
}

.gallery img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* The padding keeps the controls above the sheet. */
.gallery video {
  position: absolute;
  width: 100%;
  height: 100%;
  padding-bottom: 28px;
  background: black;
}

.gallery figcaption {
  position: absolute;
  top: 16px;
  right: 16px;
  padding: 2px 12px;
  border-radius: 999px;
  background: rgb(0 0 0 / 60%);
  color: white;
  font-size: 0.75rem;
}

.gallery figure:only-child figcaption {
  display: none;
}

.sheet {
  position: relative;
  display: grid;
  gap: 14px;
  margin-top: -28px;
  padding: 20px;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
}

/* A mouse cannot swipe, so the sheet must not cover the gallery's scrollbar. */
@media (pointer: fine) {
  .sheet {
    margin-top: 0;
  }
}

.title {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}

.like-count {
  flex: none;
  color: var(--primary);
}

.like-count svg {
  width: 20px;
  vertical-align: -4px;
}

.badges,
.attributes {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  list-style: none;
}

.badges li {
  padding: 4px 14px;
  border-radius: 999px;
  background: var(--field);
  font: 500 0.875rem/1.6 var(--heading-font);
}

.badges .rooster {
  background: var(--rooster-background);
  color: var(--rooster);
}

.badges .hen {
  background: var(--hen-background);
  color: var(--hen);
}

.badges .success {
  background: var(--success-background);
  color: var(--success);
}

.attributes div {
  flex: auto;
  padding: 10px 14px;
  border-radius: 14px;
  background: var(--tint);
}

.attributes dt {
  color: var(--primary);
  font-size: 0.75rem;
}

.description {
  white-space: pre-line;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.row > :first-child {
  flex: none;
  width: 48px;
  height: 48px;
}

.avatar {
  border-radius: 50%;
  background: var(--tint);
  object-fit: cover;
}

.brand {
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

.brand img {
  border-radius: 14px;
}

footer {
  position: sticky;
  bottom: 0;
  padding: 12px 20px calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  text-decoration: none;
}

.button:active {
  opacity: 0.8;
}

.not-found {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  padding: 32px;
  text-align: center;
}

.not-found img {
  width: 220px;
  height: 220px;
  padding: 24px;
  border-radius: 50%;
  background: var(--tint);
  object-fit: contain;
}
