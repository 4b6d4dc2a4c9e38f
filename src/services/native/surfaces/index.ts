import { NativeModules, Platform } from 'react-native';
import type { Surfaces } from '../../surfaces';
import { androidSurfaces } from './android';

/** On iOS this is ios/Tallyfork/Surfaces/SurfacesModule.swift. */
export const surfaces: Surfaces =
  Platform.OS === 'ios' ? NativeModules.Surfaces : androidSurfaces;
