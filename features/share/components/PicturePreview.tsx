import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { View } from 'react-native';
import { recordShapes, useCanvasFonts } from '~/features/timeline';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import type { SharePicture } from '../model/picture';

export function PicturePreview({ picture }: { picture: SharePicture }) {
  const { shapes, width, height, description } = picture;
  const [size, handleLayout] = useLayoutSize();
  const fonts = useCanvasFonts();
  const recording = useMemo(
    () => fonts && recordShapes(fonts, shapes, { x: 0, y: 0, width, height }),
    [fonts, shapes, width, height],
  );

  return (
    <View
      accessible
      role='img'
      aria-label={`Preview of ${description}`}
      className='overflow-hidden rounded-xl border border-border bg-muted'
    >
      <View style={{ aspectRatio: width / height }} onLayout={handleLayout}>
        {recording && size && (
          <Canvas style={{ position: 'absolute', ...size }}>
            <Group transform={[{ scale: size.width / width }]}>
              <Picture picture={recording} />
            </Group>
          </Canvas>
        )}
      </View>
    </View>
  );
}
