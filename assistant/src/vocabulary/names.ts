/** Common given names, nicknames and surnames, so that a name typed in lower case is still one. */
export const NAMES = `
  ana anita carlos carlitos maría josé joão lucía pedro pedrito beatriz bea bia juan juanito luis lucho jorge miguel manuel manolo francisco paco pancho pepe chema chuy jesús
  antonio toño alejandro alejandra ale alex andrés andrea diego daniel daniela dani david fernando fernanda fer nando ricardo roberto beto alberto eduardo lalo edu sergio raúl
  javier javi gabriel gabriela gabi gaby rafael rafa rafaela santiago santi sebastián sebas matías mati mateo nicolás nico martín martina tomás facundo facu agustín agustina
  joaquín ignacio nacho gonzalo pablo felipe pipe camilo camila cami valentina valeria sofía sofi isabel isabela isabella isa mariana marina mario marta martha laura paula paola
  carolina caro carol catalina cata natalia nati juliana julia julieta julián julio claudia claudio patricia paty pati sandra silvia verónica vero adriana adrián mónica diana
  elena teresa tere carmen guadalupe lupe lupita ximena jimena regina renata renato florencia flor micaela mica rocío belén milagros yesenia yolanda gloria rosa rosario clara
  luisa lorena liliana leticia karla carla karen karina jessica vanessa viviana susana sara sarah raquel rebeca noelia norma miriam marcela marcelo marcos marco lucas luciana
  luciano leonardo leo leandro héctor hugo hernán guillermo memo gustavo gerardo germán enrique quique kike emilio emiliano ernesto esteban fabián fabio federico fede cristian
  cristina césar arturo armando ángel ángela alfredo alfonso álvaro óscar omar ramón ramiro rodrigo rubén víctor vicente walter wilson wilmer jhon jhonny yeison brayan kevin
  iván ivonne jaime jairo mauricio nelson orlando freddy edgar edwin efraín maribel marisol mayra wendy ruth irene inés alicia amanda antonia bárbara blanca cecilia ceci
  paulo tiago thiago matheus mateus guilherme gui bruno bruna vinícius vini vitor vitória caio davi luiz luíza henrique heitor arthur enzo murilo otávio igor wesley wellington
  anderson jefferson cleber cléber márcio márcia rogério reginaldo raimundo sebastião tião zé zeca chico joca juca joana larissa lari aline jéssica tatiana tati thaís priscila
  fabiana débora luana lívia giovana manuela manu helena heloísa alice isadora yasmin bianca duda eduarda nathalia simone sônia vera célia cida aparecida conceição fátima neide ju
  john james robert michael mike william billy richard rick joseph joe thomas tom tommy charles charlie chris christopher matt matthew anthony tony steve steven paul andrew andy
  josh joshua brian ryan jason jeff jacob jake eric jonathan justin brandon ben benjamin sam samuel greg alexander patrick jack dennis jerry tyler aaron adam nathan nate henry
  zach kyle noah ethan liam jeremy sean dylan jordan bryan logan luke evan peter pete dave dan danny jim jimmy bob bobby tim ted ken larry gary scott frank fred george harry nick
  mary jennifer jen jenny linda elizabeth liz susan nancy lisa betty ashley kim emily donna michelle melissa stephanie rebecca amy kate katie anna emma nicole samantha rachel
  olivia heather lauren megan hannah sophia sophie chloe madison abby grace natalie jane jill judy ann anne mia ava zoe priya raj amir ali ahmed mohammed wei chen yuki
  garcía rodríguez martínez hernández lópez gonzález pérez sánchez ramírez torres flores rivera gómez díaz cruz morales reyes gutiérrez ortiz ramos ruiz álvarez mendoza castillo
  jiménez moreno romero herrera medina aguilar vargas castro fernández suárez rojas quispe mamani condori silva santos oliveira souza sousa pereira costa ferreira rodrigues alves
  almeida nascimento araújo ribeiro carvalho gomes martins rocha barbosa smith johnson williams jones brown davis miller taylor moore jackson lee thompson harris clark lewis`;
