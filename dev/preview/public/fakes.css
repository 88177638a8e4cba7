/* FakeBarcodeCamera */

.viewfinder {
  position: absolute;
  inset: 0;
  background: #000;
}
.viewfinder[data-active='true'] {
  background: radial-gradient(circle at 50% 52%, #62574f, #2b2723 55%, #0b0a09);
}
.viewfinder[data-torch='true'] {
  filter: brightness(1.4);
}

.scan-area {
  position: absolute;
  inset-inline: 0;
  display: flex;
}

.barcode-label {
  box-sizing: border-box;
  width: 180px;
  height: 68%;
  margin: auto;
  padding: 12px 16px;
  border-radius: 5px;
  background:
    repeating-linear-gradient(90deg, #1c1917 0 2px, transparent 0 7px)
      content-box,
    repeating-linear-gradient(90deg, #1c1917 0 4px, transparent 0 17px)
      content-box,
    #e7e5e4;
  rotate: -2deg;
}

.sample-strip {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  gap: 4px;
  padding: 3px 12px;
  overflow-x: auto;
}
.sample-strip button {
  flex: none;
  padding: 2px 8px;
  border: 0;
  border-radius: 9px;
  background: #ffffff26;
  color: #fff;
  font-size: 11px;
  cursor: pointer;
}
.sample-strip button:hover {
  background: #ffffff4d;
}

/* FakeDatePicker */

.calendar {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  justify-items: center;
  min-width: 280px;
  padding: 8px;
  color: CanvasText;
}
.calendar header {
  display: flex;
  grid-column: 1 / -1;
  gap: 8px;
  width: 100%;
}
.calendar :is(button, select) {
  height: 40px;
  min-width: 40px;
  border: 0;
  border-radius: 20px;
  background: none;
  font-size: 16px;
  cursor: pointer;
}
.calendar select {
  font-weight: 600;
  field-sizing: content;
}
.calendar option {
  background: Canvas;
}
.calendar header button {
  margin-left: auto;
}
.calendar small {
  padding: 4px 0;
  font-size: 11px;
  font-weight: 600;
  opacity: 0.6;
}
.calendar button[aria-pressed='true'] {
  background: color-mix(in srgb, currentColor 20%, transparent);
  font-weight: 700;
}
