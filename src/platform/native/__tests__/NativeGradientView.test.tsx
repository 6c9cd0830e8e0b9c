import { render, screen } from '@testing-library/react-native';
import { NativeGradientView } from '../NativeGradientView';

beforeEach(() => {
  render(
    <NativeGradientView colors={['red', 'blue']} locations={[0.2, 1]} width={300} height={80} />,
  );
});

it('runs the colours from left to right', () => {
  expect(screen.root.props).toMatchObject({
    colors: [0xffff0000, 0xff0000ff],
    locations: [0.2, 1],
    startPoint: { x: 0, y: 0.5 },
    endPoint: { x: 1, y: 0.5 },
  });
});

it('gives the native view an explicit size', () => {
  expect(screen.root).toHaveStyle({ width: 300, height: 80 });
});
