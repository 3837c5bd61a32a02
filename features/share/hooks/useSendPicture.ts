import { useMutation } from '@tanstack/react-query';
import { showToast } from '~/components/ui';
import { useCanvasFonts } from '~/features/timeline';
import { useServices } from '~/hooks/useServices';
import { waitForNextFrame } from '~/lib/waitForNextFrame';
import type { SharePicture } from '../model/picture';
import { renderPng } from '../util/renderPng';

export function useSendPicture(getPicture: () => SharePicture): {
  sendPicture: () => void;
  isBusy: boolean;
} {
  const { files } = useServices();
  const fonts = useCanvasFonts();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!fonts) throw new Error('The canvas fonts are not loaded');
      // Encoding blocks JavaScript, so the button's spinner is drawn first.
      await waitForNextFrame();
      const picture = getPicture();
      const content = renderPng(picture, fonts);
      await files.shareFile({
        name: picture.fileName,
        mimeType: 'image/png',
        uti: 'public.png',
        content,
      });
    },
    onError: () => showToast({ message: 'The picture couldn’t be shared. Try again.' }),
  });
  return { sendPicture: () => mutate(), isBusy: isPending || !fonts };
}
