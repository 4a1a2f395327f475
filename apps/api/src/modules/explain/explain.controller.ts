import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { explainReply, tripFacts, type ExplainReply } from '@rail/shared/schemas/explain';
import { createZodDto } from 'nestjs-zod';
import { ApiReply } from '../../common/http/api-reply';
import { writeExplanation } from '../../domain/explain/write-explanation';

class TripFactsBody extends createZodDto(tripFacts) {}

/** It is given no log and no database, so nothing of a request can be kept. */
@Controller('v1/explain')
export class ExplainController {
  @Post()
  @HttpCode(200)
  @ApiReply('Put the facts of a journey into plain sentences', explainReply)
  explain(@Body() facts: TripFactsBody): ExplainReply {
    return { text: writeExplanation(facts) };
  }
}
