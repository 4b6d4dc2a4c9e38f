import type { Feature } from '../core/feature';
import { findAddress } from './findAddress';
import { loadPlaces } from './loadPlaces';
import { lookUpPhoto } from './lookUpPhoto';
import { searchPlaces } from './searchPlaces';

export const places: Feature = {
  actions: [findAddress, loadPlaces, lookUpPhoto, searchPlaces],
};
