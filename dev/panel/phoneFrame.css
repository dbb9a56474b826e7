.phone {
  position: relative;
  overflow: hidden;
  border-radius: 44px;
  background: Canvas;
  box-shadow:
    0 0 0 8px #111,
    0 0 0 9px #555,
    0 20px 50px #0004;

  iframe {
    display: block;
    border: 0;
  }

  &::before,
  &::after {
    position: absolute;
    z-index: 1;
    left: 50%;
    border-radius: 20px;
    content: '';
    pointer-events: none;
    translate: -50%;
  }

  /* The camera cutout. */
  &::before {
    top: 10px;
    width: 104px;
    height: 28px;
    background: #000;
  }

  /* The home bar: black on light content and white on dark content. */
  &::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    backdrop-filter: grayscale(1) contrast(100) invert(1);
  }
}

.phone .background-overlay {
  position: absolute;
  inset: 0;
  padding: 40px;
  border: 0;
  border-radius: 0;
  background: #1c1c1ed9;
  color: #fff;
  font-size: 17px;
  backdrop-filter: blur(12px);
}
