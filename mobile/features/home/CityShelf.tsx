import { ScrollView, View } from 'react-native';
import { CityTile } from '../library/CityTile';
import { useCitiesById } from '../library/useCatalogue';

export function CityShelf({ cityIds }: { cityIds: string[] }) {
  const cities = useCitiesById(cityIds);
  return (
    <View className="-mx-5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-3 px-5">
          {cityIds
            .flatMap((id) => cities.get(id) ?? [])
            .map((city) => (
              <View key={city.id} className="w-40">
                <CityTile city={city} />
              </View>
            ))}
        </View>
      </ScrollView>
    </View>
  );
}
