import {
  isAllowedPlacePosition,
  PAGE_SIZE,
  parseAltNames,
  type OperatorPlace,
  type Page,
  type PlaceDetails,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { AuditService } from '../../audit/audit.service';
import { Refusal } from '../../common/refusal';
import { DatabaseService, type Transaction } from '../../database/database.service';
import { isBundled, toPlaceDetails, type CatalogPlace } from '../../places/catalog-place';
import { AREAS } from '../../places/data/areas';
import { PlaceCatalog } from '../../places/place-catalog';
import { PlaceStoreService, type PlaceWrite } from '../../places/place-store.service';
import { DuplicateFinder, MAX_DUPLICATE_RADIUS_KM } from './duplicate-finder';
import type { CreatePlaceDto, UpdatePlaceDto } from './operator-places.dto';
import { assertWithinPlaceLimit } from './place-limit';

function toOperatorPlace(place: CatalogPlace): OperatorPlace {
  return {
    id: place.id,
    revision: place.revision,
    ...toPlaceDetails(place),
    bundled: isBundled(place),
    area: AREAS[place.areaId].en,
    areaAm: AREAS[place.areaId].am,
  };
}

/** Most recently changed first, and then the famous places. */
function comparePlaces(first: CatalogPlace, second: CatalogPlace): number {
  const getFame = ({ prominence }: CatalogPlace): number => (prominence === 'famous' ? 1 : 0);
  return second.revision - first.revision || getFame(second) - getFame(first);
}

function parsePlaceDto(dto: CreatePlaceDto): PlaceDetails {
  const { name = '', nameAm = '', altNames = '', kind, lat, lng } = dto;
  if (name === '' && nameAm === '') {
    throw new Refusal('invalid_input', 'Either name or nameAm is required', { name: 'required' });
  }
  if (!isAllowedPlacePosition(dto, kind)) {
    throw new Refusal('outside_service_area', 'Only a nearby town may lie outside the city');
  }
  return { name, nameAm, altNames: parseAltNames(altNames), kind, lat, lng };
}

@Injectable()
export class OperatorPlacesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly catalog: PlaceCatalog,
    private readonly store: PlaceStoreService,
    private readonly audit: AuditService,
  ) {}

  /** The best matches for `text`, or without it all places. */
  listPlaces(text: string | undefined, offset = 0): Page<OperatorPlace> {
    const places = text
      ? this.catalog.searchPlaces(text, PAGE_SIZE)
      : this.catalog.listPlaces().sort(comparePlaces);
    const end = offset + PAGE_SIZE;
    return {
      items: places.slice(offset, end).map(toOperatorPlace),
      next: end < places.length ? String(end) : undefined,
    };
  }

  getPlace(id: string): OperatorPlace {
    return toOperatorPlace(this.requirePlace(id));
  }

  async createPlace(operatorId: string, dto: CreatePlaceDto): Promise<OperatorPlace> {
    const place = { id: randomUUID(), ...parsePlaceDto(dto) };
    await this.database.runTransaction(async (tx) => {
      await this.store.lockPlaces(tx);
      this.assertNotListed(place);
      assertWithinPlaceLimit(this.catalog.listPlaces().length + 1);
      await this.savePlace(tx, operatorId, place);
    });
    return this.getPlace(place.id);
  }

  async updatePlace(operatorId: string, id: string, dto: UpdatePlaceDto): Promise<OperatorPlace> {
    const details = parsePlaceDto(dto);
    await this.database.runTransaction(async (tx) => {
      await this.store.lockPlaces(tx);
      const { revision } = this.requirePlace(id);
      if (revision !== dto.revision) {
        throw new Refusal('place_changed', `revision is ${revision}, not ${dto.revision}`);
      }
      await this.savePlace(tx, operatorId, { id, ...details });
    });
    return this.getPlace(id);
  }

  removePlace(operatorId: string, id: string): Promise<OperatorPlace> {
    return this.database.runTransaction(async (tx) => {
      await this.store.lockPlaces(tx);
      const place = this.requirePlace(id);
      await this.savePlace(tx, operatorId, { ...place, removed: true });
      return toOperatorPlace(place);
    });
  }

  private async savePlace(tx: Transaction, operatorId: string, place: PlaceWrite): Promise<void> {
    await this.store.writePlaces(tx, [place]);
    await this.audit.recordEntry(tx, {
      operatorId,
      action: place.removed ? 'place_removed' : 'place_saved',
      details: { placeName: place.name || place.nameAm },
    });
  }

  private assertNotListed(details: PlaceDetails): void {
    const finder = new DuplicateFinder<CatalogPlace>();
    for (const { place } of this.catalog.findNearbyPlaces(details, MAX_DUPLICATE_RADIUS_KM)) {
      finder.addPlace(place);
    }
    const duplicate = finder.findDuplicate(details);
    if (duplicate) {
      throw new Refusal('place_exists', `Place ${duplicate.id} has this name and position`);
    }
  }

  private requirePlace(id: string): CatalogPlace {
    const place = this.catalog.getPlace(id);
    if (!place) throw new Refusal('not_found', 'No place has this id');
    return place;
  }
}
