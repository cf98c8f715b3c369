import type { IconName } from '../../components/ui/Icon';
import type { Place, PlaceKind } from '../../domain/search/place';
import type { RowLook } from '../places/PlaceRow';

export const KIND_LOOKS: Record<PlaceKind, { icon: IconName; label: string }> = {
  water: { icon: 'water-outline', label: 'Water' },
  cafe: { icon: 'cafe-outline', label: 'Café' },
  'bike-shop': { icon: 'bicycle-outline', label: 'Bike shop' },
  food: { icon: 'restaurant-outline', label: 'Food' },
  toilets: { icon: 'male-female-outline', label: 'Toilets' },
  address: { icon: 'home-outline', label: 'Address' },
  'bus-stop': { icon: 'bus-outline', label: 'Bus stop' },
  health: { icon: 'medkit-outline', label: 'Health care' },
  lodging: { icon: 'bed-outline', label: 'Place to stay' },
  nature: { icon: 'leaf-outline', label: 'Outdoors' },
  position: { icon: 'locate-outline', label: 'Coordinates' },
  region: { icon: 'map-outline', label: 'Area' },
  road: { icon: 'trail-sign-outline', label: 'Road' },
  settlement: { icon: 'business-outline', label: 'Town or village' },
  shop: { icon: 'basket-outline', label: 'Shop' },
  sight: { icon: 'camera-outline', label: 'Sight' },
  station: { icon: 'train-outline', label: 'Station' },
  waterside: { icon: 'boat-outline', label: 'Waterside' },
};

export function lookOfPlace({ kind, address }: Place): RowLook {
  if (!kind) return { icon: 'location-outline', detail: address ?? '' };
  return { icon: KIND_LOOKS[kind].icon, detail: address ?? KIND_LOOKS[kind].label };
}
