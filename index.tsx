import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';

const services = createDeviceServices();

function DeviceApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
