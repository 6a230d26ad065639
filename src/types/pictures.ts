/** What a record's `imageUri` names: `symbol:want`, `emoji:1F98A` or `photo:<file name>`. */
export type PictureRef = { kind: 'symbol' | 'emoji' | 'photo'; name: string };

/** A picture that the picker offers. */
export type Pickable = { imageUri: string; label: string; group: string; keywords: string[] };

export type PhotoSource = 'camera' | 'library';

/** An image in temporary storage, as the camera or the photo library gave it. */
export type PickedPhoto = { uri: string; png: boolean };

export type PhotoPick =
    | { outcome: 'picked'; photo: PickedPhoto }
    | { outcome: 'cancelled' }
    | { outcome: 'denied'; needsSettings: boolean };

/** The photos in the app's own storage, by file name. */
export type PhotoFiles = {
    /** Undefined when there is no such photo. */
    read(name: string): Promise<Uint8Array | undefined>;
    write(name: string, bytes: Uint8Array): Promise<void>;
    remove(name: string): Promise<void>;
    list(): Promise<string[]>;
};

/** A photo at the size at which it is stored. */
export type SmallPhoto = { bytes: Uint8Array; extension: 'png' | 'jpg' };

export type PhotoDenial = Extract<PhotoPick, { outcome: 'denied' }>;
