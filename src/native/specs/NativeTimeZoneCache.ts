import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  resetCache(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TimeZoneCache');
