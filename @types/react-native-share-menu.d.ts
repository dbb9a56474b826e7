declare module 'react-native-share-menu' {
  /** data is the text for text/plain, and a URI for any other mimeType. */
  export interface ShareEntry {
    mimeType: string;
    data: string;
  }

  export interface AndroidShare {
    mimeType: string;
    data: string | string[] | null;
    /** Added by the patch: the type that each URI's content provider reports. Absent for text. */
    fileMimeTypes?: (string | null)[];
  }

  export interface IosShare {
    data: ShareEntry[] | null;
  }

  const ShareMenu: {
    /** Reports the latest share and clears it. */
    getInitialShare(
      callback: (share: AndroidShare | IosShare | null) => void,
    ): void;
    addNewShareListener(listener: () => void): { remove(): void };
  };
  export default ShareMenu;
}
