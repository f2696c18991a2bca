import type { Acknowledgement } from '@child-meal-menu/contracts/sync';

export const ACKNOWLEDGEMENT: Acknowledgement = { acknowledged: true };
