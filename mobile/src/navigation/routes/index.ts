import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { CircleRoutes } from './circle';
import type { HelpRoutes } from './help';
import type { LabelsRoutes } from './labels';
import type { MedicinesRoutes } from './medicines';
import type { PharmacyRoutes } from './pharmacy';
import type { SafetyRoutes } from './safety';
import type { WellnessRoutes } from './wellness';

type AccountRoutes = Record<'SignIn' | 'Home' | 'Settings' | 'EmergencyNumber' | 'Deletion', undefined>;

type AllRoutes = AccountRoutes &
  SafetyRoutes &
  MedicinesRoutes &
  LabelsRoutes &
  PharmacyRoutes &
  HelpRoutes &
  CircleRoutes &
  WellnessRoutes;

export type Routes = { [Name in keyof AllRoutes]: AllRoutes[Name] };
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type ScreenTable = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` this way.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It only merges into the library's type.
    interface RootParamList extends Routes {}
  }
}
