packages:
  - apps/*
  - packages/*
  - tools/*
nodeLinker: hoisted
verifyDepsBeforeRun: install
confirmModulesPurge: false
ignoredBuiltDependencies:
  - '@nestjs/core'
  - '@scarf/scarf'
  - '@swc/core'
  - esbuild
  - protobufjs
  - unrs-resolver
