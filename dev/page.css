@font-face {
  font-family: RedditSans-Regular;
  src: url('../assets/fonts/RedditSans-Regular.ttf');
}

@font-face {
  font-family: RedditSans-Medium;
  src: url('../assets/fonts/RedditSans-Medium.ttf');
}

@font-face {
  font-family: RedditSans-Bold;
  src: url('../assets/fonts/RedditSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
  overscroll-behavior: none;
  touch-action: pan-y;
}

body {
  background: #faf7f2;
  color: #17212b;
  font-family: RedditSans-Regular, sans-serif;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  user-select: none;
}

/* The app draws its own focus border. */
#root input,
#root textarea {
  outline: none;
}

/* A phone composites every view; a browser repaints it unless it has a layer. */
[data-testid='sprite'] {
  will-change: transform, opacity;
}

.loading {
  margin: auto;
  padding: 40px;
  color: #56616e;
  text-align: center;
  animation: fade-in 0.3s 1s both;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

.desktop {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  padding: 16px;
  background: #e9e5df;
}

.desktop iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border-radius: 28px;
  box-shadow:
    0 0 0 8px #17212b,
    0 16px 48px #17212b55;
}

.desktop aside {
  display: grid;
  max-width: 280px;
  gap: 12px;
}

.desktop h1 {
  font: 32px RedditSans-Bold;
}

.desktop p {
  color: #56616e;
}

.desktop button,
.desktop label {
  padding: 12px 20px;
  border-radius: 24px;
  background: #fff;
  color: #1c6b5f;
  font-family: RedditSans-Bold;
  text-align: left;
  accent-color: #1c6b5f;
  cursor: pointer;
}

.desktop button:active {
  background: #e2f2ee;
}
