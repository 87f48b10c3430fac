import { centerOnPoint, clampCamera, FITTED_CAMERA, revealRect, zoomCamera } from './camera';

const BOUNDS = {
  viewportWidth: 400,
  viewportHeight: 600,
  contentWidth: 400,
  contentHeight: 400,
  maxScale: 4,
  bottomClearance: 0,
};

test('zooming keeps the content under the focal point still', () => {
  expect(zoomCamera(FITTED_CAMERA, 2, { x: 100, y: 150 }, BOUNDS)).toEqual({
    scale: 2,
    x: -100,
    y: -150,
  });
});

test('zooming past maxScale does not move the content', () => {
  const camera = { scale: 4, x: -300, y: -200 };
  expect(zoomCamera(camera, 2, { x: 100, y: 100 }, BOUNDS)).toEqual(camera);
});

test('zooming out stops at the fitted camera', () => {
  const camera = { scale: 2, x: -300, y: -200 };
  expect(zoomCamera(camera, 0.1, { x: 50, y: 50 }, BOUNDS)).toEqual(FITTED_CAMERA);
});

test('panning stops at the edges of the content', () => {
  expect(clampCamera({ scale: 2, x: 50, y: -900 }, BOUNDS)).toEqual({ scale: 2, x: 0, y: -200 });
});

test('the content can be panned above floating controls', () => {
  const bounds = { ...BOUNDS, bottomClearance: 50 };
  expect(clampCamera({ scale: 2, x: 0, y: -900 }, bounds).y).toBe(-250);
});

test('revealing a rectangle outside the viewport pans to its far edge', () => {
  const rect = { x: 300, y: 0, width: 20, height: 40 };
  expect(revealRect({ scale: 2, x: 0, y: 0 }, rect, BOUNDS).x).toBe(-240);
});

test('revealing a visible rectangle does not pan', () => {
  const camera = { scale: 2, x: -100, y: -100 };
  expect(revealRect(camera, { x: 100, y: 100, width: 20, height: 40 }, BOUNDS)).toEqual(camera);
});

test('centring puts the point in the middle of the viewport', () => {
  expect(centerOnPoint({ x: 200, y: 200 }, 4, BOUNDS)).toEqual({ scale: 4, x: -600, y: -500 });
});
