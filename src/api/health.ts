import type { ApiClient } from './client';

export function checkHealth(client: ApiClient): Promise<boolean> {
  return client.sendPublicRequest({ method: 'HEAD', url: '/health' }).then(
    () => true,
    () => false,
  );
}
