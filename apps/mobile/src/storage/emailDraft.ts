import { create } from 'zustand';

/** The address that the rider last typed, so that no form asks for it twice. In memory only. */
export const useEmailDraft = create(() => '');
