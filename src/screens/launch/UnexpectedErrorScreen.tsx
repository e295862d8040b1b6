import {useEffect} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {StackScreen} from '../../components/StackScreen';
import {useServices} from '../../context/ServicesContext';

export function UnexpectedErrorScreen({resetErrorBoundary}: FallbackProps) {
  const {splash} = useServices();
  useEffect(() => splash.hide(), [splash]);

  return (
    <StackScreen>
      <EmptyState
        illustration={<IconTile icon="restart" tone="accent" size="large" />}
        title="Footing ran into a problem"
        message="It was nothing you did. Everything you saved is still here.">
        <Button title="Restart" onPress={resetErrorBoundary} />
      </EmptyState>
    </StackScreen>
  );
}
