import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useFormatter();
  const { telemetry } = useServices();

  useEffect(() => {
    void telemetry.reportError(error, 'render');
  }, [telemetry, error]);

  return (
    <Screen header={null}>
      <EmptyState
        icon="construct-outline"
        title={t('places.crash.title')}
        message={t('places.crash.message')}
        action={{ label: t('places.crash.action'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

/** Reports a rendering error and offers to mount `children` again, which restarts the navigator. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
