id: personal-values
version: 1
revision: 1
title: "Personal values"
area: personality
access: premium
icon: diamond
minutes: 7
scoring: mean
centred: true
lead: top
purpose: "Nineteen things that people live for. See which come first for you, and which you are willing to trade for them."
audience: "Any adult."
instructions: "Rate how much each thing matters to you, whether or not you have it now. Each value is compared with your own average answer, so use the whole range and save ‘Essential’ for a few."
prompt: "How much does this matter to you?"
answers:
  scale: likert7
  labels: ["Not at all", "Very little", "A little", "Moderately", "Quite a lot", "A great deal", "Essential"]

evidence:
  level: research-based
  model: "Refined theory of basic values · Schwartz and others, 2012"
  measures: "The priority that you give to each of 19 values, compared with your own average across all of them."
  origin: "We wrote these questions ourselves, following Shalom Schwartz’s theory of basic values, which has been studied in many cultures."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Each score is compared with your own average answer, and never with other people’s."
  original: "The original Portrait Values Questionnaire (PVQ-RR) was studied with 53,472 people in 49 cultural groups, and measured 15 of its 19 values reliably in nearly all of them."
  limits:
    - "Scores are priorities. Zero is your own average, and a score below it means that other things come first, even if this one matters to you too."
    - "If you give everything the same answer, no value will stand out."
    - "Each value rests on three questions, so values with close scores could swap places on another day. The bands are descriptions, and are not tested cut-offs."
    - "Values say what you care about. They don’t measure how you behave, and no ordering is the right one."
  sources:
    - citation: "Schwartz, Cieciuch, Vecchione and others (2012). Refining the theory of basic individual values. Journal of Personality and Social Psychology, 103, 663–688."
      url: "https://doi.org/10.1037/a0029393"
    - citation: "Schwartz & Cieciuch (2022). Measuring the refined theory of individual values in 49 cultural groups. Assessment, 29, 1005–1019."
      url: "https://doi.org/10.1177/1073191121998760"

scales:
  - key: independent-thought
    name: "Thinking for yourself"
    description: "The priority you give to forming your own ideas and understanding."
    direction: neutral
    group: "Freedom and change"
    bands:
      - id: low
        from: -6
        label: "Happy to take a trusted view"
        meaning: "Working everything out for yourself ranks below most of your other values."
        motifs: [bridge, cairn]
        insight:
          title: "A good answer, whoever found it"
          body: "You feel no need to have a personal theory of everything. If someone trustworthy has looked into a matter, you’ll take their word and spend the time on what you care about more. A lot then rests on how well you choose the people you listen to."
        action:
          title: "Review your suppliers"
          body: "Take an opinion that you repeated recently and trace where you got it. Has that person or outlet been right before, and do they admit it when they’re wrong? Checking a source once is much quicker than checking everything they say."
          goal: { title: "Trace one opinion to its source", category: mind, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Independent on a few subjects"
        meaning: "Independent thought sits near the middle of your priorities."
        motifs: [lantern, path]
        insight:
          title: "A few subjects are home-made"
          body: "On two or three topics you have done the thinking yourself and won’t be told. For the rest you are content with ready-made views, as any busy person has to be. In the heat of a discussion, the two kinds can be surprisingly hard to tell apart."
        action:
          title: "Get in before the reviews"
          body: "After a film, a match or a piece of news, give yourself five minutes to decide what you made of it before you read anyone else. Then compare. The places where you differ show you what your own mind adds."
          goal: { title: "Form my view before reading others’", category: mind, perWeek: 2 }
      - id: high
        from: 0.6
        label: "Prizes a mind of your own"
        meaning: "Reaching your own conclusions ranks above most of your other values."
        motifs: [lantern, heron]
        insight:
          title: "Don’t tell you the answer"
          body: "Being handed a conclusion feels a bit like being handed a finished crossword. You want to see the reasoning and try it yourself, even if you end up in the same place. A week with no time to think can leave you feeling oddly absent from your own life."
        action:
          title: "Take a question for a walk"
          body: "Go out for twenty minutes with one open question and nothing in your ears. When you get back, put your answer to a person who knows the subject and invite them to find the hole. Your ideas deserve both the solitude and the test."
          goal: { title: "Take a thinking walk", category: mind, perWeek: 2 }

  - key: independent-action
    name: "Choosing your own way"
    description: "The priority you give to deciding for yourself what you do."
    direction: neutral
    group: "Freedom and change"
    bands:
      - id: low
        from: -6
        label: "Will trade some freedom"
        meaning: "Having a free hand ranks below most of your other values."
        motifs: [swans, reeds]
        insight:
          title: "A diary written by several hands"
          body: "You can fit round a rota, a family or a team without feeling caged, because what you get in return matters more. That makes shared life easier for everybody. Others may grow so used to your flexibility that they stop checking what you would have picked."
        action:
          title: "Keep one slot unclaimed"
          body: "Reserve an hour this week that nobody else gets to plan, and don’t decide what it’s for until it starts. Whatever you find yourself doing is worth knowing about, even if you happily hand the rest of the week back."
          goal: { title: "Keep one hour for my own choice", category: growth, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Wants some room to choose"
        meaning: "Freedom to act matters about as much as your other values do."
        motifs: [path, bridge]
        insight:
          title: "Freedom goes a slice at a time"
          body: "You’ll accept a fair number of obligations so long as some corner stays yours to run. Since each new commitment is reasonable by itself, you seldom refuse one. The sign that you have given up a slice too many is often a daydream about living alone in a lighthouse."
        action:
          title: "Agree the what, keep the how"
          body: "The next time you say yes to something, attach one term of your own: the day, the order or the method. ‘Happy to, if I can do it on Thursday’ is usually accepted without a blink, and the task will feel more like yours."
          goal: { title: "Agree to a task on my own terms", category: career, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Holds freedom dear"
        meaning: "Directing your own life is among your highest priorities."
        motifs: [boat, birds]
        insight:
          title: "You’d take less to be left to it"
          body: "A mistake of your own choosing can sit better with you than a success that was arranged for you. You may have paid for that in money or convenience, and thought it cheap. People close to you sometimes hear about your decisions a little later than they would like."
        action:
          title: "Give notice without asking leave"
          body: "Before acting on a plan that touches someone else, tell them while it is still a plan and ask what it would mean for them. The decision stays with you. People give far more room to those who don’t take them by surprise."
          goal: { title: "Share a plan before I act on it", category: social, perWeek: 1 }

  - key: stimulation
    name: "Adventure"
    description: "The priority you give to excitement, novelty and change."
    direction: neutral
    group: "Freedom and change"
    bands:
      - id: low
        from: -6
        label: "Thrills can wait"
        meaning: "Excitement and novelty rank below most of your other values."
        motifs: [cabin, tree]
        insight:
          title: "‘No news’ is a good report"
          body: "The same holiday spot and the usual order give you something that novelty can’t, which is the pleasure of knowing a thing well. You will go through upheaval for a person or a principle. You just don’t see why anyone would do it for fun."
        action:
          title: "Go deeper into a favourite"
          body: "Take something you already love and find a part of it that you have missed: the other path in the same wood, an early record by the same singer. It keeps a well-worn pleasure alive with no upheaval at all."
          goal: { title: "Find more in an old favourite", category: growth, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Adventure in its season"
        meaning: "New experiences hold a middling place among your priorities."
        motifs: [boat, jetty]
        insight:
          title: "The itch every few months"
          body: "Routine suits you until, one day, all the weeks look alike and you’re browsing train fares. A single good outing usually settles it. As adventure is never your most pressing need, it tends to be postponed until restlessness has made you a bit unfair to the rest of your life."
        action:
          title: "Take a small dose early"
          body: "Put one first-time experience into each week, small enough to need no planning. Get off at a different stop, cook an unknown vegetable or walk into the talk at the library. See if the weeks become easier to tell apart."
          goal: { title: "Do one thing for the first time", category: growth, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Lives for the next adventure"
        meaning: "Excitement and new experience rank above most of your other values."
        motifs: [balloon, waterfall]
        insight:
          title: "You count a life in stories"
          body: "Knowing exactly what you’ll be doing in five years would strike you as bad news. You can put up with discomfort and uncertainty far better than with sameness. When nothing new is on the horizon, you may be tempted to shake up something that was working perfectly well."
        action:
          title: "Always have one on the calendar"
          body: "Keep a date booked for something that gives you butterflies, and spend a little time each week preparing for it. With that appetite reliably fed, the steady parts of your life don’t have to take the blame for being steady."
          goal: { title: "Prepare for my next adventure", category: growth, perWeek: 1 }

  - key: pleasure
    name: "Pleasure"
    description: "The priority you give to enjoyment and the good things of the senses."
    direction: neutral
    group: "Freedom and change"
    bands:
      - id: low
        from: -6
        label: "Pleasure takes a back seat"
        meaning: "Enjoying yourself ranks below most of your other values."
        motifs: [windmill, path]
        insight:
          title: "Lunch is mostly fuel"
          body: "Given a free afternoon, you tend to find a use for it. Passing up a treat for something that matters hardly feels like a sacrifice, which gives you unusual staying power. It’s worth knowing whether you really want little, or have just got used to coming last."
        action:
          title: "Sweeten something you’d do anyway"
          body: "You needn’t set time aside for fun. Add one pleasure to a duty that is already in the diary, such as good music with the accounts or the scenic road to an errand. Keep it if the job goes better, and drop it if not."
          goal: { title: "Add a pleasure to a duty", category: body, perWeek: 2 }
      - id: middle
        from: -0.6
        label: "Fun once the jobs are done"
        meaning: "Enjoyment counts about as much as your other values do."
        motifs: [jetty, wildflowers]
        insight:
          title: "Saving the good candle"
          body: "You like your pleasures and generally put them second in the queue, after whatever needs doing. As the queue never quite clears, what you often get is the tired, late-night kind of fun. Meanwhile the things that you would really relish are waiting for an occasion."
        action:
          title: "Use the good thing this week"
          body: "Find something that you have been saving, be it the bath oil, the best plates or a day’s leave, and use it on a date of no significance. Have it early, while you’re awake enough to enjoy it."
          goal: { title: "Enjoy something I’ve been saving", category: body, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Here to enjoy life"
        meaning: "Pleasure and fun are among your highest priorities."
        motifs: [wildflowers, campfire]
        insight:
          title: "Planning dinner at breakfast"
          body: "You don’t regard enjoyment as a reward that must be earned. It is a large part of the point, and you’re often the reason that other people stop and have a nice time. Long stretches of grind for a distant payoff ask a great deal of you."
        action:
          title: "Back the pleasures that deliver"
          body: "The morning after a treat, ask whether you’re still glad of it. Some will glow and some will turn out to have been mere habit. Move a little time or money from the second sort to the first, like a proper connoisseur."
          goal: { title: "Choose a pleasure that lasts", category: mind, perWeek: 2 }

  - key: achievement
    name: "Achievement"
    description: "The priority you give to succeeding by standards that other people recognise."
    direction: neutral
    group: "Getting ahead"
    bands:
      - id: low
        from: -6
        label: "Not in it for the medals"
        meaning: "Recognised success ranks below most of your other values."
        motifs: [jetty, tree]
        insight:
          title: "Stumped by the five-year question"
          body: "You may work hard and well, but the ladder itself doesn’t call to you, and a promotion that ate your evenings would look like a poor deal. In places that run on ambition, this can be misread as not caring. You are keeping score of something else."
        action:
          title: "Name your own measure"
          body: "Decide what would make this a good week by your lights, perhaps two unhurried meals at home or one person properly helped. Check it on Sunday. It’s also a handy thing to have ready when someone asks what you are aiming for."
          goal: { title: "Judge the week by my own measure", category: growth, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Success at a fair price"
        meaning: "Doing well sits near the middle of your priorities."
        motifs: [path, windmill]
        insight:
          title: "Ambitious on some days"
          body: "News of a classmate’s success can have you planning a great push, until you remember what it would cost and feel better. You want to do well and to have a life. The uncomfortable part is comparing yourself, in each area, with people who chose only that one."
        action:
          title: "Choose where to shine"
          body: "At the start of the week, single out the one piece of work that is worth doing outstandingly. Give it your best hours, and let the others be decently done. A limited supply of ambition goes much further when it’s aimed."
          goal: { title: "Choose one thing to excel at", category: career, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Out to make your mark"
        meaning: "Succeeding, and being known for it, ranks above most of your other values."
        motifs: [balloon, cairn]
        insight:
          title: "Even your hobbies have targets"
          body: "You like to know what excellent looks like and how far off it you are. That pull has taken you through work that others gave up on. It can also make a fallow month feel like a fault, and the glow of each success may be briefer than you expected."
        action:
          title: "Check the summit before the climb"
          body: "Take your biggest current goal and describe an ordinary day six months after reaching it. If you like that day, press on and do the next step now. If you only like the announcement, adjust the goal while it is still cheap to."
          goal: { title: "Check a goal is still worth it", category: career, perWeek: 1 }

  - key: authority
    name: "Being in charge"
    description: "The priority you give to having authority and influence over what people do."
    direction: neutral
    group: "Getting ahead"
    bands:
      - id: low
        from: -6
        label: "No wish to rule"
        meaning: "Having power over others ranks below most of your other values, as it does for many people."
        motifs: [reeds, birds]
        insight:
          title: "Someone else can have the big chair"
          body: "Getting people to do as you say holds little charm, and you would sooner persuade them or leave them be. They tend to feel unmanaged around you. Decisions about things you love still get made, however, and often by whoever did want the chair."
        action:
          title: "Use your voice for a higher value"
          body: "Look at what came top in this result, and find one decision being made nearby that affects it. Put in your word, by a vote, a comment or a quiet talk with the organiser. You can have an effect without having a title."
          goal: { title: "Weigh in on one decision", category: social, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Wants a seat at the table"
        meaning: "Influence matters about as much as your other values do."
        motifs: [bridge, lighthouse]
        insight:
          title: "You mind when you’re not consulted"
          body: "You don’t have to run everything, but finding that a decision was taken without you can rankle more than the decision does. Authority appeals as a way of getting things done properly. You may hover near it, steering from the passenger seat without quite asking for the keys."
        action:
          title: "Take it or leave it, clearly"
          body: "For one shared project, settle out loud who has the last word. If you want it, ask. If it goes to someone else, give your view once and let them drive. Either is more restful than being half in charge."
          goal: { title: "Agree who has the last word", category: career, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Values holding the reins"
        meaning: "Having authority is among your highest priorities."
        motifs: [lighthouse, path]
        insight:
          title: "Better blamed than sidelined"
          body: "You would take the responsibility, late nights and all, over watching someone else decide badly. Groups often need a person who feels that way. The more say you have, the more people agree with you to your face, so your information gets worse just as it begins to matter most."
        action:
          title: "Spend some clout on someone else"
          body: "Ask a person with less say than you what small obstacle wastes their time every week, and use your standing to get it removed. This is one of the real pleasures of influence, and it makes people glad that you are the one who has it."
          goal: { title: "Use my influence to clear an obstacle", category: career, perWeek: 1 }

  - key: wealth
    name: "Wealth"
    description: "The priority you give to money and possessions, and to the power that they bring."
    direction: neutral
    group: "Getting ahead"
    bands:
      - id: low
        from: -6
        label: "Riches rank low"
        meaning: "Being wealthy ranks below most of your other values, as it does for many people."
        motifs: [wildflowers, cabin]
        insight:
          title: "The salary is not the line you read first"
          body: "Beyond having enough, money doesn’t hold your attention, and you are hard to tempt with it. That leaves you free to choose work and friends on other grounds. The same lack of interest can mean undercharging, or staying for years on a poor deal."
        action:
          title: "Do the money for something you love"
          body: "Give ten minutes to one dull financial job, like querying a bill or checking the going rate for your work. Decide beforehand which person or cause will get anything you gain. It’s easier to bother when it is for them."
          goal: { title: "Ten minutes on one money job", category: career, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Money has its place"
        meaning: "Wealth holds a middling place among your priorities."
        motifs: [windmill, cairn]
        insight:
          title: "The only value with a number on it"
          body: "You would like to be well off, though not at any cost. In a close decision, money has an unfair advantage, because a pay rise can be stated exactly and a shorter commute or a kinder boss cannot. So it may win more often than you really intend."
        action:
          title: "Convert the price into hours"
          body: "Before a sizeable purchase or some extra paid work, calculate how many hours of your life are involved. Then name what else you would do with them. With both sides in the same currency, go with whichever you prefer."
          goal: { title: "Weigh a money choice in hours", category: career, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Set on prosperity"
        meaning: "Building wealth ranks above most of your other values."
        motifs: [cairn, balloon]
        insight:
          title: "It’s rarely just about the money"
          body: "To you a healthy balance may mean never having to ask, or proof of how far you’ve come. You notice opportunities and prices that others miss. The awkward thing about this aim is that it has no natural end, and each level introduces you to people on the next."
        action:
          title: "Put a figure on enough"
          body: "Describe the life that you want the money for, and work out roughly what it would cost. Each week, measure your progress against that figure and nobody else’s. Check, too, whether some piece of that life is affordable already."
          goal: { title: "Track progress to my own ‘enough’", category: career, perWeek: 1 }

  - key: reputation
    name: "Reputation"
    description: "The priority you give to keeping your dignity and good name. Researchers call this face."
    direction: neutral
    group: "Getting ahead"
    bands:
      - id: low
        from: -6
        label: "Image counts for little"
        meaning: "Protecting your public image ranks below most of your other values."
        motifs: [birds, waterfall]
        insight:
          title: "Willing to look a fool"
          body: "You’ll ask the obvious question or tell the story against yourself if something is gained by it. Embarrassment is a price that you can afford. For some people it is very expensive indeed, and a bit of public teasing that you would shrug off may stay with them for weeks."
        action:
          title: "Save someone else’s face"
          body: "When you need to correct a person, do it out of earshot and leave them a graceful way out, such as ‘The instructions were confusing.’ It may seem a needless ceremony to you. They’ll be much more able to take the point."
          goal: { title: "Make a correction in private", category: social, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Some care for reputation"
        meaning: "How you are regarded sits near the middle of your priorities."
        motifs: [reeds, swans]
        insight:
          title: "It depends who’s watching"
          body: "You can be ridiculous among friends and not care what strangers think. In between lies a band of colleagues, neighbours and in-laws, for whom you tidy the house and reread the email. A fair amount of effort can go to people who are neither close nor very interested."
        action:
          title: "Let one thing be seen unpolished"
          body: "With an acquaintance you’d like to know better, skip a piece of the usual tidying up. Have them in with the laundry out, or admit that you haven’t read the book. That is often how people move from the middle band to the inner one."
          goal: { title: "Let someone see me unpolished", category: social, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Guards a good name"
        meaning: "Dignity and respect in others’ eyes are among your highest priorities."
        motifs: [swans, lighthouse]
        insight:
          title: "Years to build, a minute to dent"
          body: "You know that a reputation opens doors, and perhaps that yours reflects on your family too. So you come prepared and keep private matters private. A slight in front of others can ring in your ears long after everyone else who heard it has forgotten."
        action:
          title: "Rehearse a graceful recovery"
          body: "Have a line ready for being caught out, like ‘You’re right, thank you. I’ll fix that.’ Use it on a small error this week. People’s respect often rises at such moments, and knowing that you can recover makes you freer to take chances."
          goal: { title: "Own a small error with grace", category: growth, perWeek: 1 }

  - key: personal-security
    name: "Personal security"
    description: "The priority you give to being safe and settled in your own life."
    direction: neutral
    group: "Keeping things steady"
    bands:
      - id: low
        from: -6
        label: "Will risk some security"
        meaning: "Staying safe and settled ranks below most of your other values."
        motifs: [boat, waterfall]
        insight:
          title: "It’ll probably be fine"
          body: "You can leave a steady thing for an interesting or important one without much lost sleep. Perhaps life has generally caught you, or you have learned that you can cope when it doesn’t. Spare keys, back-ups and check-ups tend to stay on the list for some time."
        action:
          title: "Set up a net and forget it"
          body: "Do one protective job that needs no further attention afterwards. Switch on automatic back-ups, leave a key with a neighbour or start a tiny standing order to savings. Then go back to not thinking about it, with better reason."
          goal: { title: "Set up one safeguard", category: growth, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Likes a net underneath"
        meaning: "Safety counts about as much as your other values do."
        motifs: [jetty, bridge]
        insight:
          title: "One foot on the bank"
          body: "You will take a chance provided that there’s a way back. When a safe option and an appealing one are closely matched, you can go to and fro for weeks, and the winner may depend on whose cautionary tale you happened to hear last."
        action:
          title: "Spell out the way back"
          body: "For a step that you’re hesitating over, describe the realistic worst case and exactly how you would recover. If you could be back on your feet within a time you can accept, take the first small part of the step."
          goal: { title: "Plan the way back from one risk", category: mind, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Sets store by security"
        meaning: "Being safe and settled ranks above most of your other values."
        motifs: [cabin, lighthouse]
        insight:
          title: "A full cupboard and a locked door"
          body: "You enjoy things most when the basics are beyond doubt. People often feel this way after a time when they weren’t, or once others depend on them. Yours is the house with the torch and the plasters. The feeling of ‘safe enough’, though, can be slow to arrive."
        action:
          title: "Do the rounds, then stand down"
          body: "Give your precautions one fixed slot each week, for checking the balance, the diary and whatever else you watch. When it’s done, say so to yourself, and do something that all this safety was meant to make possible."
          goal: { title: "Check my safeguards once, then relax", category: mind, perWeek: 1 }

  - key: societal-security
    name: "A stable society"
    description: "The priority you give to order and safety in the wider society."
    direction: neutral
    group: "Keeping things steady"
    bands:
      - id: low
        from: -6
        label: "Public order ranks lower"
        meaning: "The stability of society ranks below most of your other values."
        motifs: [birds, boat]
        insight:
          title: "Calm isn’t your first question"
          body: "Warnings about disorder move you less than they do some people. You may think that certain things deserve shaking up, or your concerns may just lie nearer home. Stability is like plumbing in that way: those who have lived without it tend to rank it very differently."
        action:
          title: "Hear from someone who lost it"
          body: "Read or listen to an account by a person who lived through a shortage, a collapse or a long emergency. Look for the everyday thing they missed most. Your priorities may stay the same, and you’ll understand some of your neighbours better."
          goal: { title: "Learn what keeps a society running", category: growth, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Wants things to keep working"
        meaning: "A stable society holds a middling place among your priorities."
        motifs: [windmill, bridge]
        insight:
          title: "It rises with the headlines"
          body: "Most weeks you take it as read that the lights will come on and the shops will be stocked. Then something alarming happens, and for a few days you think of little else. The concern comes in surges, and usually recedes before it has turned into anything practical."
        action:
          title: "Report one broken thing"
          body: "Next time you pass a dead street light, a blocked drain or a dangerous paving stone, take two minutes to tell whoever is responsible. A good deal of what keeps a place safe is ordinary people bothering to do this."
          goal: { title: "Report or fix one local problem", category: social, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Prizes a stable society"
        meaning: "A safe, orderly society is among your highest priorities."
        motifs: [lighthouse, tree]
        insight:
          title: "You know it could be otherwise"
          body: "Quiet streets and working institutions look to you like achievements, slow to build and quick to lose. So you follow events closely and ask of any grand plan what it might break. Caring this much about something so large can leave you feeling both responsible and powerless."
        action:
          title: "Strengthen your own street"
          body: "Put a little of the time that you give to national news into local readiness. Swap numbers with a neighbour, learn some first aid or find out who nearby would need help in a power cut. This is the scale at which you can add stability yourself."
          goal: { title: "Do one thing for local readiness", category: social, perWeek: 1 }

  - key: tradition
    name: "Tradition"
    description: "The priority you give to keeping up the customs of your family, culture or faith."
    direction: neutral
    group: "Keeping things steady"
    bands:
      - id: low
        from: -6
        label: "Travels light on custom"
        meaning: "Keeping traditions ranks below most of your other values."
        motifs: [balloon, birds]
        insight:
          title: "‘We always have’ isn’t a reason"
          body: "A custom has to make its case to you like anything else, and you can drop one with little guilt. For some of your relatives, the same dish on the same day may be a way of keeping someone’s memory. Declining the custom can sound to them like declining the person."
        action:
          title: "Start one of your own"
          body: "Inherited customs save people the trouble of arranging to see each other, and without them it is easy to drift. Invent a fixture that you would actually enjoy, like soup on Sundays or a walk on pay day, and invite someone. You may abolish it whenever you like."
          goal: { title: "Keep a small ritual of my own making", category: social, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Keeps the customs that fit"
        meaning: "Tradition sits near the middle of your priorities."
        motifs: [campfire, stepping-stones]
        insight:
          title: "Relaxed, until they change that one"
          body: "You’ve let plenty of old ways go and thought yourself unsentimental. Then somebody proposes altering one particular meal or song, and you are startled by how much you mind. The customs you love may also depend on an older person who has always done the organising."
        action:
          title: "Learn the one you’d miss"
          body: "Decide which tradition you would be sorriest to lose, and find out how it is actually done. Get the recipe, the words or the order of events from whoever holds them, and have a practice while they can still correct you."
          goal: { title: "Practise a custom I want to keep", category: love, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Carries the old ways on"
        meaning: "Honouring what was handed down ranks above most of your other values."
        motifs: [tree, campfire]
        insight:
          title: "A link in a long chain"
          body: "Saying the same words or cooking the same food as those before you gives you company across time. You are probably the one who remembers the dates. When others can’t be bothered, it can feel like a small bereavement, and one that’s hard to explain to them."
        action:
          title: "Give a newcomer a real part"
          body: "Invite someone younger, or new to it, to take charge of one piece of a tradition. Tell them what it means, and let them change a detail. People carry on the things that they have had a hand in."
          goal: { title: "Share a tradition with someone", category: love, perWeek: 1 }

  - key: rules
    name: "Keeping the rules"
    description: "The priority you give to following laws, rules and formal duties."
    direction: neutral
    group: "Keeping things steady"
    bands:
      - id: low
        from: -6
        label: "Rules yield to reasons"
        meaning: "Following rules for their own sake ranks below most of your other values."
        motifs: [boat, reeds]
        insight:
          title: "You read the spirit of it"
          body: "When a regulation gets in the way of sense or kindness, you know which you’d drop. That can make you the humane one in a rigid system. Some rules, though, are the only remaining trace of an accident, and look pointless precisely because they are working."
        action:
          title: "Ask what went wrong before"
          body: "Take a rule that irritates you and ask someone who would know what it was meant to prevent. If the reason is good, it will chafe less. If there is none, suggest a change, so that everybody gets the benefit."
          goal: { title: "Learn the reason for one rule", category: growth, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Rules as a good default"
        meaning: "Keeping to the rules counts about as much as your other values do."
        motifs: [path, cairn]
        insight:
          title: "A private list of exceptions"
          body: "You pay your fare and wait your turn, and there are a few minor rules that you have quietly decided don’t count. Everyone’s list is different. This is why another person’s shortcut can look outrageous on the very day that your own seems plain common sense."
        action:
          title: "Try it on everybody"
          body: "When you’re about to make an exception for yourself, ask whether you would be content for anyone in your position to do the same. If so, go ahead, and extend the same allowance to the next person you see doing it."
          goal: { title: "Check an exception is fair to all", category: mind, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Honours the rules"
        meaning: "Doing things by the rules is among your highest priorities."
        motifs: [cairn, lighthouse]
        insight:
          title: "Even in an empty car park"
          body: "You buy the ticket whether or not anyone will check. To you, rules are promises that strangers make to one another, and keeping them is a form of respect. It is galling to watch people skip them and prosper, and hard when two obligations point different ways."
        action:
          title: "Look for the proper exception"
          body: "When a rule is bearing hard on you or on someone else, ask whether there’s an official route round it, such as an extension, an appeal or a waiver. Good systems include these on purpose, and using one is keeping the rules too."
          goal: { title: "Ask what leeway a rule allows", category: growth, perWeek: 1 }

  - key: harmony
    name: "Not upsetting others"
    description: "The priority you give to sparing other people annoyance or offence."
    direction: neutral
    group: "Keeping things steady"
    bands:
      - id: low
        from: -6
        label: "Will ruffle a few feathers"
        meaning: "Avoiding offence ranks below most of your other values."
        motifs: [waterfall, lighthouse]
        insight:
          title: "An awkward minute is affordable"
          body: "You’ll send back the dish, decline the invitation or raise the sore subject if something more important is at stake. People know where they stand with you. Since friction costs you little, you may sometimes pay in it when the same result was available for free."
        action:
          title: "Say what you’re for first"
          body: "Before an unwelcome remark, add one sentence about why you are bothering: ‘I want this to go well for you.’ Then say your piece at full strength. The motive is obvious to you, but the listener often can’t see it."
          goal: { title: "Give my reason before a hard truth", category: social, perWeek: 2 }
      - id: middle
        from: -0.6
        label: "Peace, within reason"
        meaning: "Keeping others comfortable holds a middling place among your priorities."
        motifs: [bridge, reeds]
        insight:
          title: "Is it worth mentioning?"
          body: "You run that calculation several times a week, about the noise, the late reply or the unequal bill. Usually you let it go, and occasionally you speak. Since peace and fairness weigh about the same with you, the deliberating can take up more of your day than the nuisance did."
        action:
          title: "Speak on the second time"
          body: "Let a small irritation pass once. If it happens again, and the person is safe to be frank with, mention it then, while you can still do so lightly. Having a rule also saves you from holding the debate afresh each time."
          goal: { title: "Mention a niggle while it’s small", category: social, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Treasures harmony"
        meaning: "Sparing other people upset ranks above most of your other values."
        motifs: [swans, jetty]
        insight:
          title: "You close doors quietly"
          body: "You think about the people downstairs, reword the message and take the seat that nobody wants. Life is gentler around you, mostly in ways that go unseen. Because your own wishes are put so softly, others can override them without ever knowing that they did."
        action:
          title: "Offer clarity as a courtesy"
          body: "People who care about you would hate to be imposing unawares. Spare one of them that by stating a wish plainly this week, with no ‘only if it’s no trouble’. Being easy to read is considerate as well."
          goal: { title: "State one wish without softening", category: social, perWeek: 2 }

  - key: humility
    name: "Staying humble"
    description: "The priority you give to being modest and content with your share."
    direction: neutral
    group: "Looking beyond yourself"
    bands:
      - id: low
        from: -6
        label: "Happy to stand out"
        meaning: "Being self-effacing ranks below most of your other values."
        motifs: [balloon, wildflowers]
        insight:
          title: "If you don’t ask, you don’t get"
          body: "Playing yourself down strikes you as a bit pointless, or even false. You can want more and say so. In families or cultures where modesty is good manners, that may be heard more loudly than you meant it, and quieter people’s work may get lost beside yours."
        action:
          title: "Be a beginner somewhere"
          body: "Spend half an hour where you are the least accomplished person present, perhaps in the back row of a class or washing up at someone else’s event. Mention none of your credentials. Having nothing to live up to can be an unexpected rest."
          goal: { title: "Take a back-row part in something", category: growth, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Modesty in fair measure"
        meaning: "Humility sits near the middle of your priorities."
        motifs: [reeds, stepping-stones]
        insight:
          title: "The announcement you redraft"
          body: "You have good news, and you type it, delete it and add a joke at your own expense. Part of you wants it known while another part dislikes people who go on about themselves. Applications and appraisals bring the two into open conflict."
        action:
          title: "Leave out the adjectives"
          body: "When you have to give an account of yourself, state only what happened: ‘I ran the stall and we sold out by two.’ Cut ‘brilliant’, and cut ‘only’ and ‘just’ as well. Bare facts satisfy both the side of you that wants it known and the side that hates a boast."
          goal: { title: "State something I did, in plain facts", category: career, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Content to be one of many"
        meaning: "Living modestly and without fuss is among your highest priorities."
        motifs: [heron, reeds]
        insight:
          title: "Please, no speeches"
          body: "A party in your honour might be your idea of an ordeal. You find it restful to be a small part of something large, and you seldom feel short-changed. Wanting no more than your share can, over time, slide into accepting rather less than it."
        action:
          title: "Take your whole share"
          body: "Claim one thing that you would consider anybody else in your place entitled to, such as the full lunch break, the expenses or your turn to choose. If you’re no more important than other people, you are also no less."
          goal: { title: "Claim one thing I’m entitled to", category: growth, perWeek: 1 }

  - key: dependability
    name: "Being dependable"
    description: "The priority you give to being someone your own people can rely on."
    direction: neutral
    group: "Looking beyond yourself"
    bands:
      - id: low
        from: -6
        label: "Keeps obligations light"
        meaning: "Being the one whom others rely on ranks below most of your other values."
        motifs: [birds, boat]
        insight:
          title: "Fond, but not on call"
          body: "You prefer relationships in which people turn up because they want to, and nobody keeps a register. Perhaps you have done your time as the reliable one. Friends who measure love in kept arrangements may read a loose ‘maybe’ as meaning more than it does."
        action:
          title: "Promise small and exactly"
          body: "Offer someone a single commitment that is well within what you’re glad to give, like a call on Sunday at six, and keep it to the minute. A narrow promise that holds earns more trust than a wide one, and leaves you free otherwise."
          goal: { title: "Make and keep one small promise", category: love, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "There for the big things"
        meaning: "Being reliable for your people counts about as much as your other values do."
        motifs: [bridge, cairn]
        insight:
          title: "Solid in a crisis, movable for coffee"
          body: "If it’s the hospital, you’ll be there. Lesser arrangements have to compete with everything else you care about, and sometimes lose. The difficulty is that people don’t always label the important ones, and a casual ‘Are you free this week?’ may have taken some nerve to send."
        action:
          title: "Ask before you move it"
          body: "When you need to rearrange with someone close, first check: ‘Is this one a catch-up, or is something going on?’ If it can move, offer the new date in the same message, so they can see that they haven’t been dropped."
          goal: { title: "Ask a friend before moving our plan", category: love, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Lives to be counted on"
        meaning: "Being loyal and reliable ranks above most of your other values."
        motifs: [tree, swans]
        insight:
          title: "Everyone’s emergency contact"
          body: "If you said you would help with the move, you’re there, with a cold, in the rain. Letting someone down feels worse to you than almost any inconvenience. You may be quietly hurt when others treat a plan as provisional, since you would never have done that to them."
        action:
          title: "Price a promise before you give it"
          body: "Because your yes is binding, take a night before offering it. Say ‘Let me check and tell you tomorrow’, then look at what you already owe, rest included. An honest no protects the promises that you have already made."
          goal: { title: "Pause before I promise", category: mind, perWeek: 2 }

  - key: caring
    name: "Caring for your own"
    description: "The priority you give to the happiness and welfare of the people close to you."
    direction: neutral
    group: "Looking beyond yourself"
    bands:
      - id: low
        from: -6
        label: "Caretaking isn’t central"
        meaning: "Looking after those close to you ranks below most of your other values at present."
        motifs: [heron, path]
        insight:
          title: "Side by side, each on your own feet"
          body: "You can be very fond of people without making their welfare your project. This may be a season for your own aims, or for a cause beyond your circle. Those near you probably enjoy not being fussed over, and may now and then wonder where they come on the list."
        action:
          title: "Bring them along"
          body: "Invite someone dear to you into a thing that you were going to do anyway: the run, the workshop, the trip to the tip. It takes nothing from your own plans and involves no fussing. They get an hour of you at your most absorbed and content."
          goal: { title: "Include a loved one in my own plans", category: love, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Care among other priorities"
        meaning: "Caring for your people stands level with several other things that you value."
        motifs: [bridge, campfire]
        insight:
          title: "Slightly guilty in both places"
          body: "Your people matter, and so do things that take you away from them. You may think about home while you’re out and about your own plans while you are at home. That tug is simply what it feels like to hold several values of similar weight."
        action:
          title: "Take turns wholeheartedly"
          body: "Mark one stretch of the week as entirely for someone you love, and another as entirely for your own pursuits. During each, remind yourself that the other has its slot. Two undivided hours give more than four divided ones."
          goal: { title: "Give someone an undivided hour", category: love, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Devoted to loved ones"
        meaning: "The wellbeing of those close to you is among your highest priorities."
        motifs: [campfire, swans]
        insight:
          title: "Ask how you are, hear how they are"
          body: "Your week is good if your people are all right. You carry their appointments and worries around with you, and many of your big decisions were really made for them. It is hardest when one of them is unhappy in a way that you can do nothing about."
        action:
          title: "Keep company without fixing"
          body: "Spend half an hour with someone you love in which you do nothing for them: no advice, no tidying, no checking that they’ve eaten. Just enjoy them. Being enjoyed is a kind of care too, and this kind gives you a rest."
          goal: { title: "Simply enjoy someone I love", category: love, perWeek: 2 }

  - key: justice
    name: "Justice for all"
    description: "The priority you give to equality and protection for everyone, strangers included."
    direction: neutral
    group: "Looking beyond yourself"
    bands:
      - id: low
        from: -6
        label: "Big causes rank lower"
        meaning: "Working for equality at large ranks below most of your other values."
        motifs: [cabin, windmill]
        insight:
          title: "You start with what’s in reach"
          body: "The world’s unfairness may seem too big, or too disputed, to organise your life around. You put your effort where you can see it land. Friends who burn for a cause can take this for indifference, even when you’d be the first to object to unfairness in front of you."
        action:
          title: "Open one door nearby"
          body: "Think of something you know, or someone you know, that would help a person with fewer connections. Pass on the tip, make the introduction or look over the application. It needs no banner, and you will get to see what comes of it."
          goal: { title: "Give one person a leg up", category: social, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Justice among your concerns"
        meaning: "A fairer world holds a middling place among your priorities."
        motifs: [bridge, stepping-stones]
        insight:
          title: "Principles meet the price tag"
          body: "You mind how the people who made your clothes were treated, and you also have a budget and twenty minutes. Sometimes conscience wins and sometimes convenience does. Deciding afresh at every shelf and every appeal is tiring, and tends to produce more unease than change."
        action:
          title: "Decide it once"
          body: "Turn one good intention into a default. Switch a single regular purchase, or add a tin for the food bank to your standing list. Then let yourself off the other deliberations for now, knowing that this one happens every week."
          goal: { title: "Buy or give with fairness in mind", category: social, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Stands for a fairer world"
        meaning: "Equality and protection for all rank above most of your other values."
        motifs: [lighthouse, bridge]
        insight:
          title: "You notice who isn’t in the room"
          body: "Where others see a nice restaurant, you also see the step at the door and wonder what the kitchen staff are paid. It’s hard for you to enjoy fully what others are shut out of. With so much to put right, whatever you do can feel like too little."
        action:
          title: "Do your part in company"
          body: "Give a regular hour to a group that is already working on the wrong you mind most, and ask a long-serving member what has improved since they began. Shared effort and a longer memory are what keep people going for decades."
          goal: { title: "An hour with others on my cause", category: social, perWeek: 1 }

  - key: nature
    name: "Protecting nature"
    description: "The priority you give to looking after the natural world."
    direction: neutral
    group: "Looking beyond yourself"
    bands:
      - id: low
        from: -6
        label: "Green aims rank lower"
        meaning: "Protecting the environment ranks below most of your other values."
        motifs: [windmill, path]
        insight:
          title: "Other things get there first"
          body: "You may like a fine landscape as much as anyone, but when it comes to a choice, cost, time or people usually win. Being lectured has probably not helped. Where you do act, it’s likely to be for reasons of your own, such as hating waste."
        action:
          title: "Find the double win"
          body: "Look for one change that serves something you do rank highly and happens to be greener too. Using up leftovers saves money, and walking a short trip buys time to think. Do it for your reason, and let the rest be a bonus."
          goal: { title: "Make a green choice that suits me too", category: growth, perWeek: 2 }
      - id: middle
        from: -0.6
        label: "Green where you can be"
        meaning: "Care for nature sits near the middle of your priorities."
        motifs: [reeds, wildflowers]
        insight:
          title: "Rinsing the jar, booking the flight"
          body: "You do the things that fit into your life, and feel a twinge about those that don’t. Effort tends to go to whatever is most visible, like packaging, which isn’t always where it counts most. The concern is real, and it has a lot of competition."
        action:
          title: "Trade up one habit"
          body: "Look at how you travel, heat your home and eat, and find the one repeated choice there that you would least mind changing. Make that swap once or twice a week, and stop fretting over the odd yoghurt pot."
          goal: { title: "Make one greener swap that counts", category: growth, perWeek: 2 }
      - id: high
        from: 0.6
        label: "A guardian of nature"
        meaning: "Protecting the living world is among your highest priorities."
        motifs: [tree, heron]
        insight:
          title: "A felled tree can spoil your week"
          body: "Rivers, hedges and creatures count for you in their own right, and you accept real inconvenience on their behalf. You may feel a grief about what is being lost that others don’t seem to share. It’s possible to spend more time worrying about nature than being in it."
        action:
          title: "Go out off duty"
          body: "Spend an hour somewhere green with no litter bag and no survey of what is wrong. Find one thing that is thriving, even a weed in a wall, and stay with it a while. This is what you are working for, and it can look after you a little in return."
          goal: { title: "Enjoy nature with nothing to fix", category: body, perWeek: 1 }

  - key: tolerance
    name: "Accepting differences"
    description: "The priority you give to understanding people who live or think differently from you."
    direction: neutral
    group: "Looking beyond yourself"
    bands:
      - id: low
        from: -6
        label: "Bridge-building ranks lower"
        meaning: "Understanding very different people ranks below most of your other values."
        motifs: [tree, lighthouse]
        insight:
          title: "Not every view gets your evening"
          body: "You know what you think and whose company you like, and feel no duty to keep exploring the alternatives. There is comfort and conviction in that. It does mean that your picture of other camps may come mostly from their loudest members, or from their opponents."
        action:
          title: "Talk about something else"
          body: "With a person whose outlook is far from yours, have ten minutes on a subject that you share, like dogs, football or a bad back. Leave the disagreement alone. You can keep every one of your opinions and still gain a neighbour."
          goal: { title: "Find common ground with someone", category: social, perWeek: 1 }
      - id: middle
        from: -0.6
        label: "Makes room for most views"
        meaning: "Accepting differences counts about as much as your other values do."
        motifs: [stepping-stones, birds]
        insight:
          title: "Near differences are the hard ones"
          body: "The customs of a distant country are easy to find interesting. A cousin who votes the other way is more of a test. Your openness tends to run out where a difference touches another of your values, and at that point curiosity can turn quite quickly into rebuttal."
        action:
          title: "Ask how they came to it"
          body: "When someone says a thing that you disagree with, ask what happened in their life to make them see it so. Listen for the story and leave the argument for another day. Experiences are much easier to understand than positions."
          goal: { title: "Ask for the story behind a view", category: social, perWeek: 1 }
      - id: high
        from: 0.6
        label: "Seeks to understand everyone"
        meaning: "Accepting and understanding others ranks above most of your other values."
        motifs: [bridge, birds]
        insight:
          title: "Your friends wouldn’t all get on"
          body: "You have a habit of explaining absent people to present ones, and you wince when a whole group is dismissed in a sentence. All sorts feel able to be themselves with you. Some may assume that, because you listened so well, you must have agreed."
        action:
          title: "Understand, then show your hand"
          body: "After hearing someone out, sum up their view until they say you’ve got it. Then add, just as warmly, where you stand. Being liked by a person who openly disagrees is a rare experience, and you are well placed to provide it."
          goal: { title: "Listen fully, then give my view", category: social, perWeek: 1 }

items:
  - { scale: independent-thought, text: "Working out what I believe, instead of taking it ready-made." }
  - { scale: personal-security, text: "Knowing that my home and income are secure." }
  - { scale: pleasure, text: "Having plenty of time for things that are simply fun." }
  - { scale: justice, text: "A child born poor getting the same chances as a child born rich." }
  - { scale: authority, text: "Having the final say in a group." }
  - { scale: tradition, text: "Marking special days the way earlier generations did." }
  - { scale: caring, text: "Making life easier for the people I love." }
  - { scale: stimulation, text: "Having something new and unpredictable on the horizon." }
  - { scale: rules, text: "Doing things by the book, even when a shortcut is on offer." }
  - { scale: achievement, text: "Rising high in whatever field I choose." }
  - { scale: nature, text: "Leaving room for wildlife, even where people could use the land." }
  - { scale: reputation, text: "Being spoken of with respect when I am out of the room." }
  - { scale: independent-action, text: "Running my days without needing anyone’s permission." }
  - { scale: harmony, text: "Getting through the day without treading on anybody’s toes." }
  - { scale: wealth, text: "Having far more money than I need to get by." }
  - { scale: dependability, text: "Being the person my friends or family can ring at three in the morning." }
  - { scale: societal-security, text: "Public services carrying on reliably from one year to the next." }
  - { scale: tolerance, text: "Seeing how the world looks to people very unlike me." }
  - { scale: humility, text: "Doing my bit without drawing attention to myself." }

  - { scale: stimulation, text: "Doing things that make my heart race." }
  - { scale: dependability, text: "Keeping my promises to those close to me, whatever it costs." }
  - { scale: wealth, text: "Being able to buy the best of everything." }
  - { scale: rules, text: "Paying every fare and fee that I owe, even when nobody checks." }
  - { scale: independent-thought, text: "Having room to follow my own ideas wherever they lead." }
  - { scale: nature, text: "Living in a way that does little damage to the planet." }
  - { scale: reputation, text: "Keeping my dignity in front of other people." }
  - { scale: tolerance, text: "Letting people live in ways that I would never choose myself." }
  - { scale: personal-security, text: "Keeping well clear of risks to my health and safety." }
  - { scale: achievement, text: "Having a prize or a title to show for my efforts." }
  - { scale: humility, text: "Remembering that I am no more important than anyone else." }
  - { scale: pleasure, text: "Treating myself to good food, comfort and other delights." }
  - { scale: societal-security, text: "Knowing that the place where I live is ready for an emergency." }
  - { scale: independent-action, text: "Choosing my own path, even against good advice." }
  - { scale: caring, text: "Giving my time when someone close to me is struggling." }
  - { scale: authority, text: "Holding a position where others follow my instructions." }
  - { scale: harmony, text: "Holding back a remark that might hurt or annoy someone." }
  - { scale: justice, text: "Standing up for strangers who are getting a raw deal." }
  - { scale: tradition, text: "Passing on the customs or faith that I inherited." }

  - { scale: achievement, text: "Proving how capable I am through my results." }
  - { scale: harmony, text: "Keeping the atmosphere pleasant, even if I have to give way." }
  - { scale: independent-action, text: "Staying free to change course when I decide to." }
  - { scale: societal-security, text: "Public life staying free of unrest and upheaval." }
  - { scale: nature, text: "Helping to keep rivers, woods and seas healthy." }
  - { scale: wealth, text: "Building up the kind of wealth that opens doors." }
  - { scale: humility, text: "Going through life without expecting special treatment." }
  - { scale: stimulation, text: "Filling my life with adventures, even uncomfortable ones." }
  - { scale: tradition, text: "Living by teachings that have stood for generations." }
  - { scale: justice, text: "People everywhere being protected from poverty and abuse." }
  - { scale: reputation, text: "Keeping my name clear of gossip and embarrassment." }
  - { scale: dependability, text: "Standing by my own people when it gets difficult." }
  - { scale: pleasure, text: "Enjoying myself now, without always saving it for later." }
  - { scale: rules, text: "Sticking to a rule even when I disagree with it." }
  - { scale: tolerance, text: "Giving a patient hearing to views that I dislike." }
  - { scale: authority, text: "Having enough clout to make things go my way." }
  - { scale: personal-security, text: "Having something put by for a bad year." }
  - { scale: independent-thought, text: "Understanding things for myself before I accept them." }
  - { scale: caring, text: "Helping my friends or family to be happy and do well." }
