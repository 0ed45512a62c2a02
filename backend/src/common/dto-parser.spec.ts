import 'reflect-metadata';
import { InvalidValue, parseDto } from './dto-parser';
import { ArrayField, LatLngDto, ObjectField, TextField } from './fields';

class RouteDto {
  @ArrayField(LatLngDto, { maxItems: 5 })
  points!: LatLngDto[];

  @ObjectField(LatLngDto, { optional: true })
  start?: LatLngDto;

  @TextField({ maxLength: 10, optional: true })
  name?: string;
}

class NamedRouteDto extends RouteDto {
  @TextField({ maxLength: 10 })
  override name!: string;
}

function listErrors(dto: object, input: unknown) {
  const result = parseDto(dto, input, false);
  return result instanceof InvalidValue ? result.listErrors() : [];
}

describe('parseDto', () => {
  it('drops unknown properties at every level', () => {
    const input = { points: [{ lat: 9, lng: 38, speed: 4 }], owner: 'Hana' };
    expect(parseDto(RouteDto, input, false)).toStrictEqual({ points: [{ lat: 9, lng: 38 }] });
  });

  it('leaves out an optional field that is null or blank', () => {
    const input = { points: [], start: null, name: ' ' };
    expect(parseDto(RouteDto, input, false)).toStrictEqual({ points: [] });
  });

  it('names a nested invalid field by its path', () => {
    const points = [
      { lat: 9, lng: 38 },
      { lat: 91, lng: 38 },
    ];
    expect(listErrors(RouteDto, { points, start: { lat: 9 } })).toEqual([
      ['points.1.lat', 'out_of_range'],
      ['start.lng', 'required'],
    ]);
  });

  it("applies a subclass's fields with the inherited ones", () => {
    expect(listErrors(NamedRouteDto, {})).toEqual([
      ['points', 'required'],
      ['name', 'required'],
    ]);
  });

  it("does not apply a subclass's fields to its parent", () => {
    expect(listErrors(RouteDto, { points: [] })).toEqual([]);
  });
});
