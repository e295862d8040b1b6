import type {ComponentProps} from 'react';
import {Button} from '../../../components/Button';
import {showToast} from '../../../components/Toast';
import {useServices} from '../../../context/ServicesContext';

/** Opens the store's page for changing or cancelling the subscription. */
export function ManageSubscriptionButton(
  buttonProps: Pick<ComponentProps<typeof Button>, 'variant' | 'style'>,
) {
  const {billing, links} = useServices();

  function openStorePage() {
    links
      .openUrl(billing.subscriptionManagementUrl)
      .catch(() =>
        showToast('Your app store didn’t open.', 'alert-circle-outline'),
      );
  }

  return (
    <Button
      {...buttonProps}
      title="Manage subscription"
      size="small"
      icon="open-in-new"
      iconPosition="right"
      onPress={openStorePage}
    />
  );
}
