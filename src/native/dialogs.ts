import { ActionSheetIOS, Alert, type AlertButton } from 'react-native';

import { presentation } from '../../modules/apple-services';
import type { Anchor } from '../services/anchor';
import type { DialogRequest, Dialogs } from '../services/dialogs';
import { getAnchorTag } from './anchor';

function showAlert<ActionId extends string>(
  request: DialogRequest<ActionId>,
): Promise<ActionId | null> {
  return new Promise((resolve) => {
    const actionButtons = request.actions.map((action): AlertButton => ({
      text: action.label,
      style: action.isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(action.id),
    }));
    Alert.alert(request.title, request.message, [
      { text: request.cancelLabel, style: 'cancel', onPress: () => resolve(null) },
      ...actionButtons,
    ]);
  });
}

function showActionSheet<ActionId extends string>(
  { title, message, actions, cancelLabel }: DialogRequest<ActionId>,
  anchor: Anchor,
): Promise<ActionId | null> {
  return new Promise((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map((action) => action.label), cancelLabel],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? [index] : [],
        ),
        anchor: getAnchorTag(anchor),
      },
      (buttonIndex) => resolve(actions[buttonIndex]?.id ?? null),
    );
  });
}

export function createDialogs(): Dialogs {
  return {
    showAlert,
    showActionSheet,
    dismissAll: () => presentation.dismissSystemPresentations(),
  };
}
