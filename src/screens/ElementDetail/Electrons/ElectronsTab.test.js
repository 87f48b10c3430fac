import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { pressButton } from '../../../../dev/testing/interactions';
import { advanceTime } from '../../../../dev/testing/renderApp';
import { renderElementDetail } from '../../../../dev/testing/renderElementDetail';

const REDUCED_MOTION = { records: { settings: { reducedMotion: 'on' } } };

function getShellAngles() {
  return screen
    .getAllByTestId('bohr-shell', { includeHiddenElements: true })
    .map((shell) => getAnimatedStyle(shell).transform[0].rotate);
}

async function countRotatingShells() {
  await advanceTime(100);
  const startAngles = getShellAngles();
  await advanceTime(500);
  return getShellAngles().filter((angle, index) => angle !== startAngles[index]).length;
}

describe('the Bohr diagram', () => {
  test('names the electrons of each shell', async () => {
    await renderElementDetail('Manganese', 'Electrons');
    expect(screen.getByRole('img', { name: /K 2, L 8, M 13, N 2/ })).toBeOnTheScreen();
  });

  test('rotates every shell with no React render', async () => {
    const { onCommit } = await renderElementDetail('Sodium', 'Electrons');
    // The list of lines renders its first batches.
    await advanceTime(1000);
    onCommit.mockClear();
    expect(await countRotatingShells()).toBe(3);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('is static while paused', async () => {
    await renderElementDetail('Sodium', 'Electrons');
    await pressButton('Pause animation');
    expect(await countRotatingShells()).toBe(0);
  });

  test('rotates again after a pause', async () => {
    await renderElementDetail('Sodium', 'Electrons');
    await pressButton('Pause animation');
    await pressButton('Play animation');
    expect(await countRotatingShells()).toBe(3);
  });

  test('is static under reduced motion', async () => {
    await renderElementDetail('Sodium', 'Electrons', REDUCED_MOTION);
    expect(await countRotatingShells()).toBe(0);
  });

  test('is static behind another screen', async () => {
    await renderElementDetail('Sodium', 'Electrons');
    await pressButton('Open in the Spectral Simulator');
    expect(await countRotatingShells()).toBe(0);
  });
});

test('the orbital boxes count the unpaired electrons', async () => {
  await renderElementDetail('Iron', 'Electrons');
  const name = 'Subshell 3d. Electrons: 6. Unpaired: 4.';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

describe('the emission lines', () => {
  test('show their wavelengths in nm', async () => {
    await renderElementDetail('Sodium', 'Electrons');
    expect(screen.getByText('588.995 nm')).toBeOnTheScreen();
  });

  test('are labelled where they come from an ion', async () => {
    await renderElementDetail('Boron', 'Electrons');
    expect(screen.getAllByText('singly ionised')[0]).toBeOnTheScreen();
  });

  test('are virtualised', async () => {
    await renderElementDetail('Uranium', 'Electrons');
    expect(screen.getAllByText(/^[\d.]+ nm$/).length).toBeLessThan(20);
  });

  test('open in the simulator with their element', async () => {
    await renderElementDetail('Gold', 'Electrons');
    await pressButton('Open in the Spectral Simulator');
    expect(screen.getByRole('button', { name: 'Gold, change element' })).toBeOnTheScreen();
  });
});
