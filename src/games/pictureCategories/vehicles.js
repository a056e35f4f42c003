import Airplane from 'fluentui-emoji/icons/flat/airplane.svg';
import Car from 'fluentui-emoji/icons/flat/automobile.svg';
import Bus from 'fluentui-emoji/icons/flat/bus.svg';
import Truck from 'fluentui-emoji/icons/flat/delivery-truck.svg';
import FireTruck from 'fluentui-emoji/icons/flat/fire-engine.svg';
import Helicopter from 'fluentui-emoji/icons/flat/helicopter.svg';
import Train from 'fluentui-emoji/icons/flat/locomotive.svg';
import Ship from 'fluentui-emoji/icons/flat/ship.svg';
import Taxi from 'fluentui-emoji/icons/flat/taxi.svg';
import Tractor from 'fluentui-emoji/icons/flat/tractor.svg';

export default {
  name: 'Vehicles',
  items: [
    { name: 'Airplane', picture: Airplane },
    { name: 'Bus', picture: Bus },
    { name: 'Car', picture: Car },
    { name: 'Fire truck', picture: FireTruck },
    { name: 'Helicopter', picture: Helicopter },
    { name: 'Ship', picture: Ship },
    { name: 'Taxi', picture: Taxi },
    { name: 'Tractor', picture: Tractor },
    { name: 'Train', picture: Train },
    { name: 'Truck', picture: Truck },
  ],
};
