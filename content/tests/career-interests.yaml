id: career-interests
version: 1
revision: 1
title: "Career interests"
area: career
access: premium
icon: construct
minutes: 7
scoring: mean
lead: top
purpose: "The kinds of work that draw you, across six broad themes and eighteen particular interests."
audience: "Anyone aged 16 or over, whether or not they are in work."
instructions: "Imagine doing each activity as a regular part of a job. Set aside pay, status and whether you have the skills yet, and answer only for how much you would enjoy it."
prompt: "How would you feel about doing this?"
answers:
  scale: likert5
  labels: ["I’d hate it", "I’d rather not", "I wouldn’t mind", "I’d like it", "I’d love it"]

evidence:
  level: research-based
  model: "Six interest themes · Holland, 1997; Su and others, 2019"
  measures: "How much you would enjoy eighteen kinds of work, gathered into the six themes that researchers call realistic, investigative, artistic, social, enterprising and conventional."
  origin: "We wrote these questions ourselves, following a model long used in careers guidance. The choice of three interests for each theme is ours."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "Interest is different from ability, and says nothing about pay or openings."
    - "It is hard to like what you have never had the chance or the encouragement to try."
    - "Eighteen interests leave out many fields, including law, sport, cookery and the emergency services."
    - "Any jobs mentioned are examples to explore. The order of your themes tells you more than any single score."
  sources:
    - citation: "Su and others (2019). Toward a dimensional model of vocational interests. Journal of Applied Psychology, 104, 690–714."
      url: "https://doi.org/10.1037/apl0000373"
    - citation: "Holland (1997). Making Vocational Choices: A Theory of Vocational Personalities and Work Environments. Third edition."
      url: "https://scholar.google.com/scholar?q=Making+vocational+choices%3A+a+theory+of+vocational+personalities+and+work+environments"

scales:
  - key: realistic
    name: "Hands-on work"
    description: "Your interest in working with tools, materials, land and animals. Researchers call this the realistic theme."
    direction: neutral
    parts: [mechanics, outdoors, construction]
    bands:
      - id: low
        from: 1
        label: "Little pull to manual work"
        meaning: "Practical work as a whole holds little appeal for you, even if one corner of it does."
        motifs: [birds, lantern]
        insight:
          title: "Nothing to wash off afterwards"
          body: "A day can feel well spent to you without a wall, an engine or a hedge to show for it. Tools are a means to an end for you. That rules out fewer careers than it might seem, since even farms and factories need people who plan, explain and sell."
        action:
          title: "Read the verbs in a job advert"
          body: "Take any vacancy that catches your eye and underline only the things you would be doing: lifting, drafting, advising, inspecting. Ignore the industry. An appealing field can hide days you would dislike, and an unlikely one can hold just your sort of work."
          goal: { title: "Read a job advert for its daily tasks", category: career, perWeek: 1 }
      - id: middle
        from: 2.4
        label: "Likes some hands-on work"
        meaning: "Practical work appeals to you in certain forms, or as part of a mix."
        motifs: [stepping-stones, windmill]
        insight:
          title: "Glad of a reason to stand up"
          body: "When something needs carrying, assembling or looking at on site, you may be quietly pleased. A whole career in overalls is another matter. Jobs that move between a desk and the real thing, as surveying or technical support do, can offer the proportion you like."
        action:
          title: "Work out your ideal ratio"
          body: "Do a practical job at home and notice when the pleasure runs out: after twenty minutes, two hours or not at all. Try a different kind next time. You will learn both which sort of physical work suits you and how much of it you want."
          goal: { title: "Do one practical job and rate it", category: growth, perWeek: 1 }
      - id: high
        from: 3.5
        label: "The hands-on maker"
        meaning: "You are drawn to physical work with results that you can see and touch."
        motifs: [windmill, tree]
        insight:
          title: "You like work that is plainly there"
          body: "It runs, it stands or it grows, and no meeting is needed to establish the fact. A week made only of messages can leave you feeling that nothing happened. Trades, engineering, land work and craft all offer the kind of evidence you trust."
        action:
          title: "Get into a real workshop"
          body: "Reading about practical work will tell you very little. Find a community workshop, an open day or a volunteer work party, and spend a session with the tools in your hands. Ask whoever is in charge how they learnt, and what the job does to their knees."
          goal: { title: "Spend a session making or mending", category: growth, perWeek: 1 }

  - key: mechanics
    name: "Machines and repair"
    description: "Your interest in how machines work and in getting them going again."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Leaves the bonnet shut"
        meaning: "You want machines to work and have little wish to look inside them."
        motifs: [boat, wildflowers]
        insight:
          title: "The journey interests you more"
          body: "When someone starts explaining what was wrong with the boiler, you are listening mainly for the price. There is no need to be fascinated by everything that you rely on. In a job with much equipment, you would want to know that repairs are someone else’s department."
        action:
          title: "Find what you do like fixing"
          body: "Most people enjoy troubleshooting something, whether a clumsy sentence, a muddled rota or a friendship. Catch yourself happily putting a thing right this week and note what it was made of. That material is a good pointer to your kind of work."
          goal: { title: "Note a problem I enjoyed solving", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "An occasional tinkerer"
        meaning: "You can enjoy a mechanical job when it is manageable and has a purpose."
        motifs: [stepping-stones, windmill]
        insight:
          title: "Good for one video’s worth"
          body: "If a short tutorial and a screwdriver will do it, you will have a go, and feel rather splendid when it works. By the third dismantling, the charm has gone. That much interest is handy in studios, labs and kitchens, where equipment serves some other aim."
        action:
          title: "Get to know one machine"
          body: "Choose a device that you depend on, such as a bike or a sewing machine, and learn one piece of routine care from its manual. Leave gas and mains wiring to the qualified. See whether understanding it makes you curious about the next layer down."
          goal: { title: "Learn one bit of machine care", category: growth, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Drawn to machines"
        meaning: "You would enjoy diagnosing, repairing and tuning machinery."
        motifs: [windmill, heron]
        insight:
          title: "A rattle is an invitation"
          body: "Something stops working and, beneath the inconvenience, you feel a flicker of anticipation. Machines have reasons, and patience will find them. People are paid for that pleasure in vehicle and aircraft maintenance, wind farms, factories and hospital equipment departments."
        action:
          title: "Sit beside a skilled repairer"
          body: "Repair cafés and community bike workshops usually welcome an extra pair of hands. Offer yours, and ask an experienced mender to think aloud as they hunt for a fault. You will meet more kinds of breakdown in a morning than in a year at home."
          goal: { title: "Work on a repair", category: growth, perWeek: 1 }

  - key: outdoors
    name: "Land and outdoors"
    description: "Your interest in working outside with plants, animals and landscapes."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Prefers a roof at work"
        meaning: "Working on the land in all weathers does not attract you."
        motifs: [cabin, lantern]
        insight:
          title: "A view is quite enough"
          body: "You may love a walk and still have no wish to mend a fence in February. Enjoying nature and labouring in it are separate tastes, and you can tell them apart. Physical comfort is a perfectly respectable thing to want from a working day."
        action:
          title: "Describe your ideal indoors"
          body: "Surroundings matter inside as well. Try doing an hour’s work or reading in a different setting, like a hushed library, a busy café or a room at home, and note how you felt. Add what you learn to your list of things to ask about any job."
          goal: { title: "Try working in a different setting", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Likes a spell in the open"
        meaning: "Some outdoor work appeals, though perhaps not all day or all year."
        motifs: [path, wildflowers]
        insight:
          title: "You envy the gardener in May"
          body: "On a bright morning, anyone working outside seems to have made the better choice. By November you are less sure. What you want may be air and movement between other things, which site visits, inspections and community rounds can all provide."
        action:
          title: "Take a task outside"
          body: "Move one call, one think or one break into the open air, whatever the sky is doing. Keep it up through some poor weather. If you still come back in better spirits, time outdoors deserves a place among the things you look for in work."
          goal: { title: "Take one task outdoors", category: body, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Called to the outdoors"
        meaning: "You would enjoy days spent working with land, plants or animals."
        motifs: [tree, wildflowers]
        insight:
          title: "The right kind of tired"
          body: "Mud and cold hands strike you as a fair price for a day under the sky. You like the thought of work that follows seasons and living things. Horticulture, farming, forestry and ranger services are the obvious homes for this, and city parks need such people too."
        action:
          title: "Join a work party"
          body: "Sign up for a session with a conservation group, a community garden or a city farm. Talk to the paid staff about their route in, their winters and their wages. Volunteering is a common doorway to this work, and a good day out regardless."
          goal: { title: "Do some work on the land", category: body, perWeek: 1 }

  - key: construction
    name: "Building and making"
    description: "Your interest in constructing things from wood, brick and other materials."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Not drawn to building work"
        meaning: "Measuring, cutting and building are chores to you more than pleasures."
        motifs: [jetty, birds]
        insight:
          title: "Flat-pack holds no romance"
          body: "For you the good part of a shelf begins when the books go on it. You may care a great deal about how a place looks and feels without wanting to hold the drill. The things you like to build are probably made of something other than timber."
        action:
          title: "Give unseen work a shape"
          body: "Builders get to stand back and look at what they did, and you can borrow that satisfaction. At the end of the week, record one thing that exists because of you: a decision, a document, a calmer customer. The list will be useful at interviews too."
          goal: { title: "Record one thing I brought about", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Likes a small building project"
        meaning: "You like making things when the project is your own and of a modest size."
        motifs: [cabin, stepping-stones]
        insight:
          title: "It helps if you get to keep it"
          body: "Painting your own room or knocking together a planter can be deeply pleasing. Doing the same for a stranger, against the clock, appeals less. It is worth knowing which part you enjoy, because designing, making and owning lead towards quite different jobs."
        action:
          title: "Make something for someone else"
          body: "Offer to build or refinish a small item to a friend’s requirements, and give it an hour a week. Notice whether working to their taste spoils the fun or adds to it. That is a fair test of whether this is a pastime or a possible trade."
          goal: { title: "Put an hour into a small build", category: growth, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Loves to build"
        meaning: "You would enjoy turning raw materials into something that stands and lasts."
        motifs: [cairn, cabin]
        insight:
          title: "You look at how it is joined"
          body: "In other people’s houses you may catch yourself running a hand along the woodwork. The idea of passing something years later and thinking ‘I made that’ has real pull. Joinery, masonry, set building and the restoration of old buildings all run on that feeling."
        action:
          title: "Learn one technique properly"
          body: "Book a short course or ask a skilled person to teach you a single basic, such as a square cut or a level course of bricks, along with its safety habits. Repeat it on scrap until it is good. Enjoying the repetition is a promising sign."
          goal: { title: "Practise one building technique", category: growth, perWeek: 1 }

  - key: investigative
    name: "Finding things out"
    description: "Your interest in science, evidence and abstract problems. Researchers call this the investigative theme."
    direction: neutral
    parts: [physical-science, life-science, mathematics]
    bands:
      - id: low
        from: 1
        label: "Little pull to research"
        meaning: "Taken together, science and maths attract you little, though one subject may be an exception."
        motifs: [windmill, campfire]
        insight:
          title: "Tell me what it means for Monday"
          body: "You are glad that somebody spends years on a single question, and content to hear the answer when it is ready. Your own curiosity may run to people, stories or practical matters. Long technical study is likely to go best when you can see what it is for."
        action:
          title: "Follow your own questions"
          body: "Look back through the things you searched for or asked about this week purely because you wanted to know. Group them by subject. Everyone researches something, and your unprompted questions make an honest map of what could hold your attention in a job."
          goal: { title: "Look over what I was curious about", category: growth, perWeek: 1 }
      - id: middle
        from: 2.4
        label: "Enjoys some investigating"
        meaning: "You like finding things out, in certain subjects or up to a certain depth."
        motifs: [lantern, path]
        insight:
          title: "The documentary, if not the doctorate"
          body: "A good explanation delights you, and now and then a question keeps you up late. Years of checking one result might not. Plenty of work lies just downstream of research, in applying it, teaching it or explaining it to the people who need it."
        action:
          title: "Chase one claim to its source"
          body: "When a headline says that a study has found something, track down the study’s own summary and see what was really done. Notice whether the hunt feels like fun or homework, and whether that changes with the subject."
          goal: { title: "Trace one claim to its source", category: growth, perWeek: 1 }
      - id: high
        from: 3.5
        label: "The investigator"
        meaning: "You are drawn to work that is about understanding how things really are."
        motifs: [heron, lantern]
        insight:
          title: "Not knowing yet is the good part"
          body: "An unexplained result, which others find annoying, is where you perk up. You are likely to grow restless in a job once there is nothing left to work out. Research, analysis and diagnostic work of all kinds keep supplying fresh puzzles, and many need no doctorate."
        action:
          title: "Contribute to real research"
          body: "Public science projects invite anyone to classify images, log sightings or transcribe records. Join one and give it half an hour at a time. You will taste both sides of the work: the large question, and the patient repetition that answers it."
          goal: { title: "Help with a public science project", category: growth, perWeek: 1 }

  - key: physical-science
    name: "Physical science"
    description: "Your interest in matter, energy, the Earth and space."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Leaves physics to others"
        meaning: "Studying forces, chemicals and rocks has little attraction for you."
        motifs: [wildflowers, jetty]
        insight:
          title: "A sunset needs no footnotes"
          body: "The sky is quite lovely enough without a talk on wavelengths. Subjects with no people or creatures in them may simply feel a bit empty to you. For some, that is settled taste, and for others it dates from one dreary classroom."
        action:
          title: "Give an old verdict a retrial"
          body: "Watch ten minutes by a gifted explainer on the science behind something you already love, such as baking, music or the sea. If nothing stirs, cross the field off with confidence. Next week, try the same with another subject you gave up at school."
          goal: { title: "Revisit a subject I gave up", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Intrigued by the physical world"
        meaning: "Parts of physical science catch your interest, without claiming all of it."
        motifs: [waterfall, lantern]
        insight:
          title: "Volcanoes, yes. Calibration, less so"
          body: "The big ideas and spectacular events draw you in, and your attention thins when the careful measuring begins. That is enough to make you a good colleague to scientists. Energy firms, museums and environmental bodies all employ people who can follow the science and do something else with it."
        action:
          title: "Measure something yourself"
          body: "Keep a small record of a physical thing near you: rainfall in a jar, the position of the moon, how fast each room cools. Make a prediction and see if it holds. Figures can feel quite different when they are your own."
          goal: { title: "Measure something and test a guess", category: growth, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Fascinated by matter and space"
        meaning: "You would enjoy investigating the laws and materials of the physical world."
        motifs: [balloon, waterfall]
        insight:
          title: "The same rules in a teacup and a star"
          body: "It pleases you that a few principles account for so much, and ordinary things like frost or a kettle can set you wondering. That appetite is at home in laboratories, and also in weather forecasting, geology, water treatment and the making of new materials."
        action:
          title: "Try the exercises too"
          body: "Find a free introductory course in physics, chemistry or earth science, and do the problems as well as watching the lectures. Working scientists spend much of their time being stuck. If you rather like that part, take your interest seriously."
          goal: { title: "Work through a science lesson", category: growth, perWeek: 2 }

  - key: life-science
    name: "Life science"
    description: "Your interest in studying living things, from cells to ecosystems."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Not one for the microscope"
        meaning: "You have little wish to study how living things work."
        motifs: [boat, cairn]
        insight:
          title: "You can love a dog without the biology"
          body: "Being fond of animals, gardens or people does not oblige you to wonder about their cells. This is useful to know, because several careers that sound like caring, including veterinary work and dietetics, begin with years of exactly that kind of study."
        action:
          title: "Look at the syllabus first"
          body: "For any career that tempts you, find the list of first-year subjects on a training course and mark each as inviting, bearable or grim. If the grim ones win, search for neighbouring roles in the same field that are reached by a different road."
          goal: { title: "Check what one career’s training covers", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Curious about living things"
        meaning: "Biology interests you most when it touches something you care about."
        motifs: [reeds, wildflowers]
        insight:
          title: "Interested when it comes close"
          body: "A relative’s illness or an ailing houseplant can turn you into a keen researcher for a fortnight. When the matter is settled, you move on. An interest that wakes up for a purpose suits applied fields such as food, fitness and public health."
        action:
          title: "Learn one neighbour’s life story"
          body: "Identify a bird, weed or insect that you pass every day, and find out how it feeds, breeds and gets through winter. Add another when you feel like it. See whether your curiosity starts to run without a problem to push it."
          goal: { title: "Learn about one local species", category: growth, perWeek: 1 }
      - id: high
        from: 3.6
        label: "A biologist at heart"
        meaning: "You would enjoy investigating how organisms live, grow and fall ill."
        motifs: [heron, reeds]
        insight:
          title: "A pond is never just a pond"
          body: "Where others see green water, you suspect a whole city. Living things are untidy and full of exceptions, and that is part of their appeal for you. Ecology, genetics, crop research and hospital laboratories offer very different days built on the same fascination."
        action:
          title: "Choose between boots and bench"
          body: "Life science is done in fields, in labs and at computers. Read or listen to one person’s account of an ordinary day in each, and note which you envied. The setting is likely to shape your happiness at least as much as the species."
          goal: { title: "Explore one life science job", category: career, perWeek: 1 }

  - key: mathematics
    name: "Mathematics"
    description: "Your interest in numbers, patterns and logical proof."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Maths only when needed"
        meaning: "You would not choose to spend your working day on mathematical problems."
        motifs: [birds, reeds]
        insight:
          title: "Your eye skips the equation"
          body: "When a page breaks into symbols, you jump to where the words resume. Having little taste for maths is different from being unable to do it. Most jobs ask for only a few calculations, the same ones each time, and those soon become routine."
        action:
          title: "Ask which sums are really involved"
          body: "If a fear of figures is keeping you from a field you like, ask someone in it what maths they used last week. Learn just that, a little at a time, with real examples. It could amount to percentages and one well-worn spreadsheet."
          goal: { title: "Practise one useful calculation", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Likes numbers with a purpose"
        meaning: "You enjoy maths when it answers a question that you care about."
        motifs: [bridge, cairn]
        insight:
          title: "The numbers have to be about something"
          body: "You might happily work out your team’s chances or the true cost of a holiday, while a puzzle about x leaves you unmoved. That puts you in a useful spot, between the people who build the models and the ones who are frightened of them."
        action:
          title: "Settle a question with a chart"
          body: "Take something you have wondered about, like whether your commute is really worse on Tuesdays, and gather a few weeks of figures. Draw the simplest graph that answers it and show someone. This small skill is welcome in nearly every line of work."
          goal: { title: "Answer a question with numbers", category: growth, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Delights in mathematics"
        meaning: "You would enjoy work built on patterns, models and exact reasoning."
        motifs: [cairn, heron]
        insight:
          title: "Some answers are beautiful"
          body: "You know the click when a tangle turns out to have a simple structure, and you may have tried in vain to share it over dinner. The taste travels unusually well. Statistics, insurance, code-breaking and transport planning all need it, so you can choose by the subject you care about."
        action:
          title: "Keep a problem on the go"
          body: "Find a puzzle slightly too hard for you and carry it around for several days without looking up the solution. When you crack it or give in, explain the key step to someone in plain words. Most mathematical jobs need that second skill as well."
          goal: { title: "Spend time on a hard maths problem", category: mind, perWeek: 2 }

  - key: artistic
    name: "Creating"
    description: "Your interest in expressing things through images, words and performance. Researchers call this the artistic theme."
    direction: neutral
    parts: [visual-arts, writing, performing]
    bands:
      - id: low
        from: 1
        label: "Little pull to the arts"
        meaning: "The arts in general are not what you look for in work, though one of them may still appeal."
        motifs: [cairn, windmill]
        insight:
          title: "Happy in the audience"
          body: "You may enjoy films, books and music enormously without itching to make them. A task whose only instruction is ‘be creative’ can feel more like fog than freedom. You probably prefer work where success rests on something firmer than somebody’s taste."
        action:
          title: "Spot your own kind of inventiveness"
          body: "When an advert asks for creativity, it usually means resourcefulness. Collect an example of yours from the past week: a way round a shortage, a quicker route, a deal that suited both sides. Then you need never rule yourself out on account of that word."
          goal: { title: "Note one resourceful thing I did", category: career, perWeek: 1 }
      - id: middle
        from: 2.4
        label: "Has a creative streak"
        meaning: "You want some room for expression, in one art form or alongside other work."
        motifs: [wildflowers, stepping-stones]
        insight:
          title: "You add a flourish nobody ordered"
          body: "The notice gets a better layout, or the leaving speech turns out unexpectedly good. You like having a corner of the job where your own touch shows. It need not be the whole job, and you may enjoy it more for not having to pay the rent."
        action:
          title: "Claim the creative corner"
          body: "Most workplaces and clubs have a newsletter, a display or an event that nobody has time for. Offer to take on whichever is closest to your favourite art. You gain an outlet with a real audience, and something to show if you ever want more."
          goal: { title: "Do one creative job for a group", category: growth, perWeek: 1 }
      - id: high
        from: 3.5
        label: "The creator"
        meaning: "You are drawn to work in which you make something original and expressive."
        motifs: [balloon, wildflowers]
        insight:
          title: "It has to have you in it"
          body: "Work that would come out the same whoever did it tends to leave you hungry. Go too long without making something and you may turn irritable without knowing why. Many creative lives are patchworks of commissions, teaching and a steady job, and they count just as much."
        action:
          title: "Finish something small and show it"
          body: "In creative fields, a body of work opens more doors than a statement of passion. Set yourself a piece that can be completed within the week, and let at least one person see or hear it. In three months you will have a dozen."
          goal: { title: "Finish and share a small piece", category: growth, perWeek: 1 }

  - key: visual-arts
    name: "Visual art and design"
    description: "Your interest in making images and shaping how things look."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Leaves the look to others"
        meaning: "Drawing and designing are not how you would choose to spend your day."
        motifs: [windmill, path]
        insight:
          title: "Both blues look fine"
          body: "A long debate about typefaces can leave you wondering when the real work will start. You care more for what a thing says or does. That can make you a designer’s favourite colleague, since you bring the content and leave them to their craft."
        action:
          title: "Let a template do the styling"
          body: "Find one clean, ready-made layout for whatever you produce most often, whether slides, notices or invoices, and use it every time without alteration. Your work will look cared for, and the hours you save can go to the parts you enjoy."
          goal: { title: "Reuse a good template", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Enjoys a little design work"
        meaning: "You enjoy visual work in some forms, without needing it every day."
        motifs: [swans, wildflowers]
        insight:
          title: "Better with something to adjust"
          body: "You know when a room or a page looks wrong, and you like nudging it until it looks right. An empty canvas may be less inviting. Choosing and arranging are real visual skills, used daily in shops, publishing, marketing and events."
        action:
          title: "Work out why you like it"
          body: "Photograph a poster, a shopfront or a package that pleases you, and name one decision that its maker took about colour, spacing or size. Borrow that decision for the next thing you put together. This is how a good eye turns into a usable skill."
          goal: { title: "Study one design that I like", category: growth, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Drawn to art and design"
        meaning: "You would enjoy work that centres on images, colour and form."
        motifs: [wildflowers, balloon]
        insight:
          title: "You redesign the menu while ordering"
          body: "Light on a wall can stop you in the street, and bad lettering causes you mild pain. Looking is something you do actively, all day. Illustration, photography, interiors and digital design all use that, though mostly in the service of someone else’s wishes."
        action:
          title: "Set yourself a client’s brief"
          body: "Choose a local business or cause and make one image for it, with a fixed size, purpose and time limit. Ask a friend to request changes. If the constraints make it more interesting, design may suit you, and if they chafe, your own art may matter more."
          goal: { title: "Make one image to a brief", category: growth, perWeek: 1 }

  - key: writing
    name: "Writing"
    description: "Your interest in putting stories and ideas into written words."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Writes only to get it said"
        meaning: "Writing is a tool for you, and you would not want a job full of it."
        motifs: [campfire, waterfall]
        insight:
          title: "Couldn’t we just ring them?"
          body: "A report can sit on your list for days, although you could explain its contents in three minutes. The ideas are there, and it is the typing and polishing that bore you. Watch for hidden paperwork in jobs that otherwise look active or sociable."
        action:
          title: "Say it first, then tidy"
          body: "For your next piece of unavoidable writing, dictate it to your phone as though telling a colleague. Cut the repetitions, move the main point to the top and send it. Plain spoken language often reads better than anything laboured over."
          goal: { title: "Dictate a first draft", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Enjoys a well-made sentence"
        meaning: "You like writing when you have something to say, or in small amounts."
        motifs: [lantern, stepping-stones]
        insight:
          title: "You reread your own good emails"
          body: "Getting a tricky message just right gives you a private glow. Whole days alone with a manuscript sound less tempting. In most fields, being the nurse, engineer or organiser who can also write clearly is a quiet route to being listened to."
        action:
          title: "Explain one thing you know"
          body: "Think of a question that people keep asking you, and answer it in two hundred words that a newcomer could follow. Give it to the next person who asks. Their response will show you what your writing can do when it has a job."
          goal: { title: "Write a short explainer", category: growth, perWeek: 1 }
      - id: high
        from: 3.6
        label: "A writer by inclination"
        meaning: "You would enjoy spending much of your working life on words."
        motifs: [lantern, cabin]
        insight:
          title: "Already phrasing it as it happens"
          body: "Part of you stands slightly aside from events, working out how they would be told. You may not know what you think until you have written it. Beyond books and journalism, people earn a living this way in editing, scripts, speeches and the wording of everyday services."
        action:
          title: "Keep a short, regular appointment"
          body: "Write for twenty minutes at a set time, whether or not you feel inspired, and stop in the middle of a sentence so that it is easy to resume. Aim the pages at a real outlet with a closing date, however small its readership."
          goal: { title: "Write for twenty minutes", category: growth, perWeek: 4 }

  - key: performing
    name: "Performing"
    description: "Your interest in acting, making music or entertaining an audience."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Happier off stage"
        meaning: "Performing for an audience holds little attraction for you."
        motifs: [heron, cabin]
        insight:
          title: "Please, no audience participation"
          body: "When a volunteer is wanted from the crowd, you take a close interest in your shoes. You would like your work to be looked at more than yourself. If the world of shows attracts you all the same, most of its jobs are done out of sight."
        action:
          title: "Be seen in your own way"
          body: "Find a means of making your work known that involves no stage: a written summary, a photograph of the result, a chat with one person who matters. Use it regularly, so that the natural performers are not the only ones who get remembered."
          goal: { title: "Show my work without a stage", category: career, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Enjoys the odd spotlight"
        meaning: "You can enjoy performing, given the right setting and material."
        motifs: [campfire, birds]
        insight:
          title: "Reluctant before, glowing after"
          body: "You might need coaxing to give the toast or join the chorus, and then find that you are buzzing all the way home. A little of this goes a long way at work. Training, guiding and demonstrating each offer an audience without the auditions."
        action:
          title: "Find a friendly room"
          body: "Take a low-stakes turn in front of others: read a story aloud with the voices, host a quiz round or sing in a group. Pay attention to whether you prefer a script or making it up, and company or going solo."
          goal: { title: "Take a small turn in front of others", category: social, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Loves an audience"
        meaning: "You would enjoy work that puts you in front of people to move or entertain them."
        motifs: [waterfall, campfire]
        insight:
          title: "You can feel a room listening"
          body: "The hush before a punchline or a last note is, for you, one of the best places to be. Nerves may come too, and seem worth it. Paid stage work is often irregular, so many performers also present, teach, record voices or lead tours."
        action:
          title: "Put a date in the diary"
          body: "Sign up for an open night, an amateur production or a community concert a month or so away, and rehearse towards it. Talk to the other performers when you get there. The next opportunity very often comes from someone on the same bill."
          goal: { title: "Rehearse for a real performance", category: growth, perWeek: 3 }

  - key: social
    name: "Helping people"
    description: "Your interest in teaching, supporting and caring for others. Researchers call this the social theme."
    direction: neutral
    parts: [teaching, social-service, health-care]
    bands:
      - id: low
        from: 1
        label: "Little pull to caring roles"
        meaning: "Most jobs that centre on other people’s needs would not be your choice."
        motifs: [boat, windmill]
        insight:
          title: "Useful at one remove"
          body: "You can be devoted to your own people and still not want strangers’ needs to fill your working day. This score is no measure of kindness. Safe bridges, accurate wages and good songs all help people, and their makers seldom meet those who benefit."
        action:
          title: "Trace your work to a person"
          body: "Take something you did this week and follow it along until you reach somebody whose day was better for it. It may take three or four steps. Knowing who is at the far end can give work meaning without changing what you like about it."
          goal: { title: "Think who my work helped", category: mind, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Likes helping as part of a job"
        meaning: "You enjoy helping people in particular ways, or alongside other work."
        motifs: [bridge, stepping-stones]
        insight:
          title: "Glad to help, glad to close the door"
          body: "Sorting someone out can be the high point of your day, provided there are not thirty more waiting. You may like it best when you have a particular skill to offer. Advisers, trainers and specialists of many kinds get to help in just that way."
        action:
          title: "Notice which help you enjoy giving"
          body: "After you have done someone a good turn, ask yourself whether it was explaining, listening or practical care, and whether it left you fuller or emptier. A few weeks of answers will show which sort to seek more of."
          goal: { title: "Help someone and note how it felt", category: social, perWeek: 2 }
      - id: high
        from: 3.6
        label: "The helper"
        meaning: "You are drawn to work that makes a direct difference to people."
        motifs: [campfire, bridge]
        insight:
          title: "You count a day in people"
          body: "Asked how work went, you tend to answer with a story about somebody. Targets mean little until they have a face. Education, care, health and community work all offer that, and since they can absorb everything you have, the quality of the employer matters a great deal."
        action:
          title: "Ask a helper who helps them"
          body: "Talk to someone in a caring job that appeals to you, or read an honest account of one. Find out about their best day, their caseload and who supports them after a bad shift. That last answer says a lot about whether people can stay."
          goal: { title: "Learn about one helping profession", category: career, perWeek: 1 }

  - key: teaching
    name: "Teaching"
    description: "Your interest in helping others to learn and improve."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Would sooner do than teach"
        meaning: "You prefer using a skill to guiding someone else through it."
        motifs: [heron, windmill]
        insight:
          title: "Your fingers itch to take over"
          body: "Watching a beginner do slowly what you could do in seconds is not your idea of a good afternoon. The awkward thing is that skilled people are forever being asked to train others. It is worth checking whether a promotion would swap your craft for that."
        action:
          title: "Explain it once, for keeps"
          body: "Next time you do a task that others ask about, record your screen or take a few photographs along the way. Hand that over when the question comes. People get what they need, and you are spared giving the same lesson five times."
          goal: { title: "Capture one how-to as I work", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Glad to show a keen learner"
        meaning: "You enjoy teaching when the learner or the subject suits you."
        motifs: [stepping-stones, lantern]
        insight:
          title: "One willing pupil is a pleasure"
          body: "When somebody really wants to know, you can happily lose half an hour showing them. Winning over a room that would rather be elsewhere is a different job. Mentoring, tutoring and looking after apprentices give you the first with little of the second."
        action:
          title: "Let it be known you can be asked"
          body: "Tell a newcomer or a friend that you would be pleased to take them through something you know well. Keep it to a short session, with them doing most of the handling. See whether you find yourself planning a second one."
          goal: { title: "Give one short, informal lesson", category: social, perWeek: 1 }
      - id: high
        from: 3.6
        label: "A teacher at heart"
        meaning: "You would enjoy work devoted to helping people understand and grow."
        motifs: [lantern, tree]
        insight:
          title: "You live for the ‘oh!’"
          body: "No sooner have you learnt something than you are thinking how you would explain it. A puzzled face makes you want to try another way in. Schools are only one setting for this, alongside adult education, coaching, museums and training at work."
        action:
          title: "Try out different learners"
          body: "Volunteer as a reading partner, a conversation partner or an assistant coach, and sample more than one age group if you can. Teaching seven-year-olds and teaching adults are almost separate professions, and it is good to know yours before you train."
          goal: { title: "Help someone learn", category: social, perWeek: 1 }

  - key: social-service
    name: "Support and counselling"
    description: "Your interest in standing by people through personal and practical troubles."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Keeps support for loved ones"
        meaning: "You would not want other people’s hardships to be your daily work."
        motifs: [cabin, swans]
        insight:
          title: "Some problems have no fix"
          body: "Sitting with troubles that cannot be solved may leave you restless, or follow you home for days. Either is a sound reason to earn your living another way. You can care about hardship and still prefer to meet it through a donation, a vote or a skill."
        action:
          title: "Help the helpers"
          body: "If there is a cause you mind about, offer it something you like doing anyway, such as driving, bookkeeping, baking or fixing the website. Small charities are often short of exactly these things, and each frees someone else for the face-to-face work."
          goal: { title: "Lend a skill to a cause", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Open to supporting others"
        meaning: "You like helping people through difficulty, within limits."
        motifs: [bridge, jetty]
        insight:
          title: "Willing, up to a point"
          body: "You are glad when someone trusts you with a problem, especially if the conversation ends with a next step. A full diary of crises would be too much. Work in housing, staff welfare, careers or student services mixes human difficulty with more ordinary tasks."
        action:
          title: "Listen for ten minutes without solving"
          body: "When a friend brings you a worry, try only asking questions and saying back what you heard. Afterwards, consider whether that felt absorbing or like sitting on your hands. It is a quick way to learn if you lean towards counselling or towards advice."
          goal: { title: "Practise listening without fixing", category: social, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Drawn to supporting people"
        meaning: "You would find it rewarding to work with people in hard times."
        motifs: [lighthouse, swans]
        insight:
          title: "You move towards the hard story"
          body: "When a conversation turns serious and others reach for a joke, you draw your chair in. You want to know how a life got tangled and what might loosen it. Counselling, social work, youth work and advocacy all start from that, and add training in how to last."
        action:
          title: "Start where there is supervision"
          body: "Look into volunteering with a helpline, a befriending scheme or an advice centre that trains its people and debriefs them. Begin with a small commitment. You will find out how the work sits with you while someone experienced is keeping an eye on you too."
          goal: { title: "Give an hour to support volunteering", category: social, perWeek: 1 }

  - key: health-care
    name: "Health care"
    description: "Your interest in treating and looking after people who are ill or injured."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Not drawn to the ward"
        meaning: "Hands-on care of patients is not work you would seek."
        motifs: [birds, path]
        insight:
          title: "Grateful that others want to"
          body: "You may admire nurses enormously and still be relieved to reach the hospital exit. The bodies, the shifts or the weight of responsibility could each be the reason. If anyone once had medical hopes for you, your own lack of appetite is evidence worth respecting."
        action:
          title: "Get the detail out of a no"
          body: "Take a job you would hate, starting with this one, and pin down precisely what puts you off. Then turn it round into something you want, like regular hours or mistakes that can be undone. Dislikes are often easier to read than likes."
          goal: { title: "Turn one job dislike into a wish", category: career, perWeek: 1 }
      - id: middle
        from: 2.4
        label: "Some interest in health work"
        meaning: "Certain kinds of health care appeal to you more than others."
        motifs: [reeds, bridge]
        insight:
          title: "It depends which room"
          body: "Helping someone walk again might appeal while an emergency does not, or the other way round. Health care is far wider than the two or three jobs seen on television. Hearing, eyesight, speech, scanning and pharmacy each have their own pace and degree of contact."
        action:
          title: "Meet a health job you never knew"
          body: "Browse a health service’s careers pages and open a role whose title means nothing to you. Check three things: how long you spend with each patient, how urgent it gets and how long the training takes. Keep a note of any that surprise you."
          goal: { title: "Look up one unfamiliar health role", category: career, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Drawn to caring for patients"
        meaning: "You would enjoy combining skill and kindness to look after people’s health."
        motifs: [lantern, swans]
        insight:
          title: "The one who fetches the plasters"
          body: "When somebody is hurt or unwell, you want to be near and to know what to do. Care that you give with your hands makes sense to you. Nursing, midwifery, ambulance work and the therapies all offer it, and people enter them at many ages."
        action:
          title: "Begin with first aid"
          body: "Take a recognised first aid course and keep the skills fresh with short practices. Many providers also train volunteers to cover public events. It gives you real patients, experienced colleagues to question and a fair idea of how you feel at the end of a shift."
          goal: { title: "Learn or practise first aid", category: growth, perWeek: 1 }

  - key: enterprising
    name: "Leading and persuading"
    description: "Your interest in directing people, winning them over and starting ventures. Researchers call this the enterprising theme."
    direction: neutral
    parts: [management, sales, enterprise]
    bands:
      - id: low
        from: 1
        label: "Little pull to business"
        meaning: "On the whole, deals, targets and being in charge are not what attract you to work."
        motifs: [heron, tree]
        insight:
          title: "You would like the work to speak"
          body: "Pitching and manoeuvring look to you like time taken from the real thing. Since so much careers advice assumes that everyone wants to run something, you may have wondered if you lack ambition. Wanting to be very good at a craft is an ambition too."
        action:
          title: "Define getting on for yourself"
          body: "Finish the sentence ‘In five years I would be pleased if…’ without using a job title. It might concern skill, freedom or the people around you. Do one small thing towards it each week, and measure offers against that."
          goal: { title: "Take a step towards my kind of success", category: career, perWeek: 1 }
      - id: middle
        from: 2.4
        label: "Some taste for enterprise"
        meaning: "You can enjoy leading or persuading when the aim or the role suits you."
        motifs: [path, campfire]
        insight:
          title: "It takes something you believe in"
          body: "Business for its own sake may leave you cool, yet give you a playground to save or a product you love and you turn surprisingly persuasive. For you, what is being led or sold probably matters more than the role itself."
        action:
          title: "Champion one small thing"
          body: "Choose an improvement you would like at work or in your neighbourhood, and try to win one more supporter for it each week. Notice which stage you relish: making the case, organising the people or dreaming up the scheme."
          goal: { title: "Win one supporter for an idea", category: career, perWeek: 1 }
      - id: high
        from: 3.5
        label: "The persuader"
        meaning: "You are drawn to work where you influence people and make things happen."
        motifs: [balloon, lighthouse]
        insight:
          title: "You like having something at stake"
          body: "A goal, a rival and some people to bring round make a good day for you. Roles where nothing you do changes the result are likely to feel airless. Business is the obvious arena, and campaigning, fundraising and politics call on just the same appetite."
        action:
          title: "Own a result, however small"
          body: "Take responsibility for something with a number attached, such as tickets sold, members recruited or money raised. Check the figure weekly and try one new way of moving it. A true story of that kind will impress more than any list of qualities."
          goal: { title: "Work towards a target I have taken on", category: career, perWeek: 1 }

  - key: management
    name: "Management"
    description: "Your interest in running teams and being responsible for their results."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "No wish to be the boss"
        meaning: "Being responsible for other people’s work does not appeal to you."
        motifs: [boat, heron]
        insight:
          title: "You have seen their calendar"
          body: "Appraisals, budgets and other people’s holiday clashes strike you as a strange reward for being good at a job. You would like to answer for your own work and go home. Knowing this can save you from accepting a flattering offer that you would regret."
        action:
          title: "Find the other ladder"
          body: "Look for people in your field who are senior and well regarded and manage nobody. Read about their paths or ask one of them how it came about. Then put some regular time into the sort of expertise that made it possible."
          goal: { title: "Deepen one area of expertise", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Open to running a small team"
        meaning: "Parts of managing appeal to you, particularly close to the work itself."
        motifs: [campfire, path]
        insight:
          title: "Captain, but still playing"
          body: "Leading a handful of people whose work you understand and share is easy to picture. Three levels up, among the strategy papers, the picture fades. Project leads, head chefs and ward leaders live in that first world, and many choose to stay there."
        action:
          title: "Borrow the job before you buy it"
          body: "Offer to take one duty from someone who runs things, perhaps chairing a meeting or drawing up the rota. Try a different one later. Temporary responsibility shows you the dull and difficult parts too, and you can give it back with no loss of face."
          goal: { title: "Try one management duty", category: career, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Keen to run things"
        meaning: "You would enjoy directing people and resources towards a result."
        motifs: [lighthouse, windmill]
        insight:
          title: "You reorganise the café from the queue"
          body: "Wherever you are kept waiting, you can see who ought to be doing what. The thought of a whole operation running well because of your decisions is deeply attractive. Every sector needs that, so you are free to choose one whose purpose you care about."
        action:
          title: "Collect lessons from the managed"
          body: "Ask people about the best boss they ever had, and press for what that person actually did on an ordinary day. Keep the answers. Try out one of those habits wherever you already have a little responsibility, paid or otherwise."
          goal: { title: "Ask someone about their best boss", category: career, perWeek: 1 }

  - key: sales
    name: "Selling and negotiating"
    description: "Your interest in winning customers and striking deals."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "No taste for selling"
        meaning: "Persuading people to buy is something you would rather avoid."
        motifs: [jetty, tree]
        insight:
          title: "You would buy the raffle tickets yourself"
          body: "Given a book of them to sell, you might well pay up to avoid asking anyone. You prefer to let people make up their own minds. Bear this in mind with freelance or senior roles, where finding customers can be a large and unadvertised part of the job."
        action:
          title: "Prepare one plain sentence"
          body: "Everyone has to make a case for themselves occasionally. Work out a simple, true statement of what you do and whom it helps, with no boasting in it. Use it when someone asks, and think of it as giving directions."
          goal: { title: "Tell someone plainly what I do", category: career, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Sells by recommending"
        meaning: "You enjoy some persuading, particularly when the other person is already interested."
        motifs: [bridge, birds]
        insight:
          title: "Three friends own one because of you"
          body: "When you rate something, your enthusiasm does the selling without any effort. Ringing strangers to meet a quota is another thing entirely. Roles that look after existing customers or advise people who have already walked in draw on the part you like."
        action:
          title: "Ask two questions before you suggest"
          body: "Next time someone wants a recommendation, first find out what they have tried and what disappointed them. Then fit your answer to that. Good selling is largely this, so notice whether you enjoy the matching as much as the enthusing."
          goal: { title: "Fit a recommendation to the person", category: social, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Relishes making a deal"
        meaning: "You would enjoy pitching, bargaining and winning people’s custom."
        motifs: [bridge, waterfall]
        insight:
          title: "‘No’ sounds like an opening offer"
          body: "Working out what would bring somebody round is a game you like, and a handshake at the end is hard to beat. That is valuable in sales, buying, recruitment and fundraising. The days differ hugely, from dozens of quick chats to one deal nursed for a year."
        action:
          title: "Learn from a refusal"
          body: "Make a real request, such as asking a shop to donate a prize or a supplier to improve a price. If the answer is no, accept it warmly and ask what would have made it a yes. Those replies are the best sales course available."
          goal: { title: "Make one pitch and learn from it", category: career, perWeek: 1 }

  - key: enterprise
    name: "Starting ventures"
    description: "Your interest in launching a business or project of your own."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Prefers an established employer"
        meaning: "You would sooner join something that works than start from nothing."
        motifs: [tree, cabin]
        insight:
          title: "Payday has its own charm"
          body: "‘Be your own boss’ sounds to you like being your own accountant, receptionist and cleaner as well. You like to arrive and find the lights already on. Established organisations offer colleagues, training and evenings off, and they rely on people who want to stay and make them good."
        action:
          title: "Choose employers as an investor would"
          body: "Since you are putting your years into someone else’s venture, research it well. Read up on one organisation that you might like to join, looking at how secure it is and how long people stay. Build a shortlist before you need one."
          goal: { title: "Research one good employer", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Toys with a business idea"
        meaning: "Starting something appeals to you, though not at any price."
        motifs: [jetty, balloon]
        insight:
          title: "The little shop in your head"
          body: "There may be a venture that you furnish in your imagination on dull afternoons. The idea appeals, and the risk or the paperwork holds you back. Sometimes such a dream is a plan in waiting, and sometimes it is a message about what your current days lack."
        action:
          title: "Try the one-day version"
          body: "Shrink your idea until it fits into a Saturday and costs no more than you would spend on a day out: one stall, one class, one paying customer. Prepare for it a little each week. Afterwards, see whether you want a second Saturday."
          goal: { title: "Work on a tiny trial of my idea", category: growth, perWeek: 1 }
      - id: high
        from: 3.6
        label: "A founder’s itch"
        meaning: "You would enjoy building a venture from the first idea onwards."
        motifs: [boat, balloon]
        insight:
          title: "Every nuisance is a business plan"
          body: "An empty shop or a friend’s complaint sets you estimating prices. Beginning from nothing, with everything still to decide, is the stage that others dread and you like best. Ideas are unlikely to be your shortage. The scarce thing is evidence that someone will pay."
        action:
          title: "Talk to a customer before the logo"
          body: "Find a person who has the problem you want to solve, and ask how they dealt with it last time and what that cost. Keep your idea to yourself until the end. Have several such conversations before you spend money or give up any income."
          goal: { title: "Interview one possible customer", category: career, perWeek: 1 }

  - key: conventional
    name: "Keeping things in order"
    description: "Your interest in records, figures and systems that run reliably. Researchers call this the conventional theme."
    direction: neutral
    parts: [accounting, office-work, information-technology]
    bands:
      - id: low
        from: 1
        label: "Little pull to desk systems"
        meaning: "Most work that centres on records and procedures is unlikely to hold you."
        motifs: [birds, waterfall]
        insight:
          title: "The form takes longer to face than to fill"
          body: "Ten minutes of record-keeping can hang over you for a week. Procedures give you little back, however necessary you know them to be. Nearly every job has some, so the useful question about any role is how much, and whether anyone helps with it."
        action:
          title: "Pen the admin into one session"
          body: "Gather your forms, receipts and updates into a single weekly slot, and pair it with something pleasant, like a favourite album or a good coffee. Stop when the time is up. Contained like this, it is less able to sour the work you do enjoy."
          goal: { title: "Do my admin in one sitting", category: career, perWeek: 1 }
      - id: middle
        from: 2.4
        label: "Likes a dose of order"
        meaning: "You enjoy some orderly work, as a change or in one particular form."
        motifs: [stepping-stones, cairn]
        insight:
          title: "Sorting can be a rest"
          body: "After a day of people or open questions, a job with right answers can be positively soothing. A month of nothing else would pall. You may do well as the fairly organised person in a rather disorganised field, where a little system goes a long way."
        action:
          title: "Save a tidy job for a tired hour"
          body: "Keep a short list of orderly tasks, like naming files or updating a record, and turn to it when you are too drained for anything else. Notice which ones you reach for first. They show the type of system you might enjoy looking after."
          goal: { title: "Use a flat hour for a tidy job", category: career, perWeek: 2 }
      - id: high
        from: 3.5
        label: "The keeper of order"
        meaning: "You are drawn to work that keeps information accurate and systems running."
        motifs: [cairn, windmill]
        insight:
          title: "Everything where it should be"
          body: "A complete record or a process that runs without a hitch gives you a satisfaction that you may have learnt to keep quiet about. There is no need. Orchestras, hospitals and expeditions all depend on it, so you can take this interest into almost any world you like."
        action:
          title: "Keep a before and after"
          body: "Find a muddle that you have permission to sort out, such as a club’s membership list, and improve it step by step. Note how long things took before and how long they take now. Good order is invisible, and those figures let other people see it."
          goal: { title: "Improve one muddled system", category: career, perWeek: 1 }

  - key: accounting
    name: "Accounts and finance"
    description: "Your interest in tracking money and making the figures agree."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Leaves the books to others"
        meaning: "Budgets and ledgers hold little interest for you."
        motifs: [wildflowers, boat]
        insight:
          title: "Receipts live in a coat pocket"
          body: "You care what money makes possible, and the recording of it leaves you blank. An expenses claim may wait for months even though it is you who is owed. If you ever work for yourself, a bookkeeper could be among your happiest purchases."
        action:
          title: "Learn just three figures"
          body: "For your job, project or household, find out what comes in, what goes out and what is left. Glance at those once a week and ignore the finer detail. It is enough to let you ask good questions of the people who enjoy the rest."
          goal: { title: "Check money in, out and left over", category: growth, perWeek: 1 }
      - id: middle
        from: 2.4
        label: "Some interest in accounts"
        meaning: "You can enjoy financial work when it serves something you are involved in."
        motifs: [bridge, cairn]
        insight:
          title: "You end up splitting the bill"
          body: "On a group holiday, you may well be the one who knows who owes what, and you do not really mind. Figures interest you as the story of something you are part of. That is the level that running a project, a shop or a department calls for."
        action:
          title: "Read the story in some accounts"
          body: "Open the annual report of a club, charity or company that you care about, and find its largest source of income and its largest cost. See if anything surprises you. Wanting to turn the page is a sign that this interest has further to go."
          goal: { title: "Read one page of real accounts", category: growth, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Loves a balanced ledger"
        meaning: "You would enjoy work devoted to accurate, well-understood finances."
        motifs: [cairn, lighthouse]
        insight:
          title: "The missing penny must be somewhere"
          body: "Two totals that nearly agree are a mystery you cannot leave, and the moment they match is a small, perfect pleasure. You also like knowing how things really stand. Bookkeeping, audit, payroll and fraud investigation reward this, often with qualifications you can earn while working."
        action:
          title: "Keep a real set of books"
          body: "Start an introductory bookkeeping course, and offer to assist the treasurer of a small club or society. Real records are messier than exercises and far more instructive. You will also gain someone who can vouch for your care with other people’s money."
          goal: { title: "Practise bookkeeping", category: career, perWeek: 2 }

  - key: office-work
    name: "Administration"
    description: "Your interest in schedules, records and the smooth running of an office."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Restless with paperwork"
        meaning: "Filing, scheduling and processing would soon bore you."
        motifs: [waterfall, boat]
        insight:
          title: "Saved as ‘final, new, 2’"
          body: "Your filing system may consist mostly of the search box. Work that is finished only to come round again tomorrow gives you little sense of getting anywhere. You are likely to flourish near a good administrator, and it pays to treat that person as treasure."
        action:
          title: "Retire one recurring chore"
          body: "Look for a piece of admin that could do itself: a repeating reminder, a saved reply, a rule that sorts your mail. Spend ten minutes setting it up. Your dislike of routine can be a fine motive for getting rid of it."
          goal: { title: "Automate one bit of admin", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Fine with some admin"
        meaning: "You find some office tasks satisfying, as long as they are not the whole job."
        motifs: [windmill, path]
        insight:
          title: "Setting it up is the fun part"
          body: "A fresh planner or a well-arranged trip can please you a good deal. Keeping the same system fed, week after week, pleases you less. Work that comes in projects, like events or productions, lets you organise something, see it happen and start clean."
        action:
          title: "Organise something with an end date"
          body: "Take on the arrangements for a single outing or gathering, including the bookings, the list and the reminders. When it is over, ask yourself whether you felt mostly relief or a wish to do the next one better."
          goal: { title: "Arrange one thing for a group", category: social, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Enjoys a well-run office"
        meaning: "You would enjoy keeping diaries, records and arrangements in good order."
        motifs: [windmill, cairn]
        insight:
          title: "The person who knows where it is"
          body: "An emptied in-tray and a diary without clashes give you real contentment. You like being the reason that other people’s days go smoothly. From that base, people go on to run medical practices, court lists, archives and the working lives of very busy leaders."
        action:
          title: "Go deeper into an everyday tool"
          body: "Choose the spreadsheet, calendar or database you use most and learn one feature you have never touched. Put it to work the same day. Depth in ordinary tools, together with knowledge of one sector, is what tends to move administrators into better roles."
          goal: { title: "Learn one new office tool feature", category: growth, perWeek: 1 }

  - key: information-technology
    name: "Information technology"
    description: "Your interest in setting up, programming and maintaining computer systems."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Just wants the tech to work"
        meaning: "Computers are tools to you, with little appeal of their own."
        motifs: [tree, wildflowers]
        insight:
          title: "‘Remind me tomorrow’, every day"
          body: "An update is an interruption, and the settings menu is somewhere you go only under duress. You may have been told that everyone should learn to code. Good pay in a field is poor compensation for being bored by it, and confident everyday use is all that most jobs need."
        action:
          title: "Solve your most annoying glitch"
          body: "Think of the computer nuisance that wastes most of your time, and ask a patient person to show you the cure while you do the clicking. Jot the steps down in your own words. Learn only what earns its keep."
          goal: { title: "Sort out one tech nuisance", category: growth, perWeek: 1 }
      - id: middle
        from: 2.4
        label: "Some interest in computing"
        meaning: "You enjoy getting technology to do something useful, up to a point."
        motifs: [bridge, stepping-stones]
        insight:
          title: "The unofficial help desk"
          body: "You are willing to poke at a menu until it gives in, which may be enough to make relatives think you a genius. The result interests you more than the inner workings. Organisations need people like that to interpret between their technical staff and everybody else."
        action:
          title: "Build one small convenience"
          body: "Use a formula, a phone shortcut or an online form to take a repeated step out of your week. If you catch yourself adding features that nobody needs, your interest may be deeper than you thought. If you stop there, you still have the convenience."
          goal: { title: "Build a small digital shortcut", category: growth, perWeek: 1 }
      - id: high
        from: 3.6
        label: "At home in computer systems"
        meaning: "You would enjoy building and looking after software, data and networks."
        motifs: [lighthouse, cairn]
        insight:
          title: "Just one more try before bed"
          body: "A computer does exactly what it was told, and finding out what you accidentally told it can swallow your evening. You like building something that then runs without you. Programming, networks, data and security share that pleasure, with quite different amounts of urgency and company."
        action:
          title: "Make something with one real user"
          body: "Tutorials take you only so far. Build or set up something that a friend or a club actually needs, and keep it working for a few months. What you learn from their complaints is very close to what the job is like."
          goal: { title: "Work on a tech project for someone", category: growth, perWeek: 2 }

items:
  - { scale: mechanics, text: "Track down the cause of a strange noise in an engine." }
  - { scale: visual-arts, text: "Illustrate the cover of a book." }
  - { scale: management, text: "Lead a team of twelve and answer for its results." }
  - { scale: physical-science, text: "Work out what a distant star is made of from its light." }
  - { scale: teaching, text: "Find a new way to explain something to a learner who is stuck." }
  - { scale: accounting, text: "Hunt down the error that stops a set of accounts from balancing." }
  - { scale: outdoors, text: "Spend a season planting trees on a hillside." }
  - { scale: writing, text: "Turn a pile of interviews into a magazine feature." }
  - { scale: sales, text: "Win over a customer who came in only to look." }
  - { scale: life-science, text: "Grow cells in a lab to learn how they repair themselves." }
  - { scale: social-service, text: "Meet someone each week as they come to terms with a loss." }
  - { scale: office-work, text: "Keep the diaries of several busy people free of clashes." }
  - { scale: construction, text: "Cut and fit the timbers for a new staircase." }
  - { scale: performing, text: "Play a character in front of a live audience." }
  - { scale: enterprise, text: "Turn an idea of your own into a small company." }
  - { scale: mathematics, text: "Prove that a number pattern holds in every possible case." }
  - { scale: health-care, text: "Clean and dress a patient’s wound." }
  - { scale: information-technology, text: "Set up the computers and network for a new office." }
  - { scale: life-science, text: "Investigate why a river’s fish are disappearing." }
  - { scale: mechanics, text: "Strip down a bicycle’s gears and rebuild them." }
  - { scale: social-service, text: "Help a family who have lost their home to find support." }
  - { scale: visual-arts, text: "Choose the colours and lettering for a new café." }
  - { scale: accounting, text: "Draw up next year’s budget for a charity, line by line." }
  - { scale: sales, text: "Talk a reluctant supplier round to a better price." }
  - { scale: mathematics, text: "Build equations that predict how traffic will flow." }
  - { scale: outdoors, text: "Feed and check on farm animals in all weathers." }
  - { scale: teaching, text: "Plan and give a term of evening classes." }
  - { scale: performing, text: "Rehearse with a band, choir or dance group for a tour." }
  - { scale: information-technology, text: "Write code that moves records safely from one database to another." }
  - { scale: management, text: "Decide who to hire and promote in a growing department." }
  - { scale: physical-science, text: "Run experiments to see how a new metal behaves in extreme cold." }
  - { scale: construction, text: "Rebuild the stone walls of an old barn." }
  - { scale: health-care, text: "Help a patient take their first steps after an operation." }
  - { scale: writing, text: "Spend a month drafting a short story." }
  - { scale: office-work, text: "Sort years of jumbled records into a clear filing system." }
  - { scale: enterprise, text: "Launch an untried product to see whether it catches on." }
  - { scale: teaching, text: "Coach a beginner until they can manage without you." }
  - { scale: mechanics, text: "Service the machinery that keeps a factory running." }
  - { scale: sales, text: "Ring possible clients to get them interested in a service." }
  - { scale: life-science, text: "Trace how a gene passes through generations of plants." }
  - { scale: visual-arts, text: "Shoot and edit photographs for an exhibition." }
  - { scale: accounting, text: "Prepare a small firm’s tax return." }
  - { scale: social-service, text: "Support someone making a fresh start after prison." }
  - { scale: outdoors, text: "Look after the paths and hedges of a nature reserve." }
  - { scale: management, text: "Take charge of a struggling hotel and turn it round." }
  - { scale: mathematics, text: "Use statistics to tell a real trend from a fluke." }
  - { scale: writing, text: "Rework a chapter until every sentence sounds right." }
  - { scale: information-technology, text: "Keep an organisation’s computer systems secure and backed up." }
  - { scale: health-care, text: "Look after people on a hospital ward through the night." }
  - { scale: construction, text: "Put up the walls and roof of a garden studio." }
  - { scale: enterprise, text: "Build up a market stall of your own into a thriving business." }
  - { scale: physical-science, text: "Analyse rock samples to learn how a mountain formed." }
  - { scale: performing, text: "Keep a crowd laughing as the host of a show." }
  - { scale: office-work, text: "Process the bookings and paperwork for a large conference." }
