import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';

import type {ShareResult, Sharing} from '../sharing';
import {toFileUri} from './paths';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const {success} = await Share.open({...options, failOnCancel: false});
  if (success) return 'shared';
  // Android also reports a dismissal after many successful shares.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
}

export const sharing: Sharing = {
  shareFile(path: string, mimeType: string): Promise<ShareResult> {
    return openShareSheet({url: toFileUri(path), type: mimeType});
  },

  shareText(text: string): Promise<ShareResult> {
    return openShareSheet({message: text});
  },
};
