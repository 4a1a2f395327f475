import { router } from 'expo-router';

// `navigate`, so that a double tap opens one screen.

export function openTicket(id: string): void {
  router.navigate(`/ticket/${id}`);
}

export function openActivation(ids: string[]): void {
  router.navigate({ pathname: '/activate', params: { ids: ids.join(',') } });
}
