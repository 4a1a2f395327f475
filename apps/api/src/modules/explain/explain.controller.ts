import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { explainReply, journeyFacts, type ExplainReply } from '@rail/shared/calls/explain';
import { createZodDto } from 'nestjs-zod';
import { Replies } from '../../common/http/replies';
import { narrate } from '../../domain/explain/narrate';

class JourneyFactsBody extends createZodDto(journeyFacts) {}

/** It is given no log and no database, so nothing of a request can be kept. */
@Controller('v1/explain')
export class ExplainController {
  @Post()
  @HttpCode(200)
  @Replies('Put the facts of a journey into plain sentences', explainReply)
  explain(@Body() facts: JourneyFactsBody): ExplainReply {
    return { text: narrate(facts) };
  }
}
