import type { DeviceServices } from './deviceServices';
import type { ModalQueue } from './modalQueue';

/** The same phone, whose pickers, camera and share sheet take turns with the app's sheets. */
export function presentingInTurn(device: DeviceServices, modals: ModalQueue): DeviceServices {
  const { documents, photoPicker, share } = device;
  return {
    ...device,
    documents: { pick: (kind) => modals.present(() => documents.pick(kind)) },
    photoPicker: {
      pick: (origin) => modals.present(() => photoPicker.pick(origin)),
      recover: () => photoPicker.recover(),
    },
    share: {
      offer: (file) => modals.present(() => share.offer(file)),
      withFile: (label, work) =>
        share.withFile(label, (file) => work({ ...file, offer: () => modals.present(file.offer) })),
      clear: () => share.clear(),
    },
  };
}
