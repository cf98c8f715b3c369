/* The wide page: a handset beside the panel. */

body {
  --width: 410px;
  --height: 864px;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(20px, 4vw, 56px);
  box-sizing: border-box;
  height: 100vh;
  margin: 0;
  padding: 0 16px;
  overflow: clip;
  background: radial-gradient(circle at 38% 30%, #e6ebf5, #c5cddd);
}

.stand {
  flex: none;
  width: calc(var(--width) * var(--scale));
  height: calc(var(--height) * var(--scale));
}

.handset {
  box-sizing: border-box;
  width: var(--width);
  height: var(--height);
  padding: 10px;
  border-radius: 56px;
  background: #090d17;
  box-shadow:
    0 0 0 2px #46516b,
    0 24px 56px -12px rgb(14 21 36 / 45%);
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.handset iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 46px;
  background: #172033;
}

#panel {
  flex: 0 1 440px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  border-radius: 24px;
  box-shadow: 0 12px 40px -16px rgb(14 21 36 / 30%);
}
