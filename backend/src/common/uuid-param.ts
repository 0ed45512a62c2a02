import { Param, type PipeTransform } from '@nestjs/common';
import { parseUuid } from './fields';
import { Refusal } from './refusal';

const uuidPipe: PipeTransform<string, string> = {
  transform(value, { data: name }) {
    const id = parseUuid(value);
    if (!id) throw new Refusal('not_found', `Path parameter ${name} is not a UUID`);
    return id;
  },
};

export function UuidParam(name: string): ParameterDecorator {
  return Param(name, uuidPipe);
}
